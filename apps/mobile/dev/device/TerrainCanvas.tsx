import { computeDistanceM } from '@hiking/domain/geo';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState, type CSSProperties, type ReactNode, type RefObject } from 'react';
import { CAMERA_IMAGE_SIZE, drawCameraTerrain, loadCameraTerrain } from './camera-terrain';
import type { SimulatedPosition } from './simulated-location-provider';

/** Building a scene takes about a second, so a walk replaces it only after this distance. */
const MIN_MOVEMENT_M = 100;

interface TerrainCanvasProps {
  canvasRef: RefObject<HTMLCanvasElement | null>;
  position: SimulatedPosition;
  headingDeg: number;
  pitchDeg: number;
  style: CSSProperties;
  /** Shown where there is no elevation. */
  fallback: ReactNode;
}

/** The terrain as seen from `position`. */
export function TerrainCanvas({
  canvasRef,
  position,
  headingDeg,
  pitchDeg,
  style,
  fallback,
}: TerrainCanvasProps) {
  const [origin, setOrigin] = useState(position);
  if (computeDistanceM(origin, position) > MIN_MOVEMENT_M) setOrigin(position);
  const { data: terrain, isFetching } = useQuery({
    queryKey: ['cameraTerrain', origin],
    queryFn: () => loadCameraTerrain(origin),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });

  useEffect(() => {
    if (terrain && canvasRef.current)
      drawCameraTerrain(canvasRef.current, terrain, { headingDeg, pitchDeg });
  }, [canvasRef, terrain, headingDeg, pitchDeg]);

  if (!terrain && !isFetching) return fallback;
  return (
    <canvas
      ref={canvasRef}
      {...CAMERA_IMAGE_SIZE}
      data-loading={isFetching || undefined}
      style={style}
    />
  );
}
