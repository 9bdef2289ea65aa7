import { decodeOutline } from '@hiking/domain/record';
import type { RouteRun } from '@hiking/terrain/route';
import { useMemo } from 'react';
import { RouteThumbnail } from '../map/RouteThumbnail';

const DEFAULT_SIZE = 72;

interface OutlineThumbnailProps {
  /** See `encodeOutline`. */
  outline: readonly number[];
  width?: number;
  height?: number;
}

export function useOutlineRuns(outline: readonly number[]): RouteRun[] {
  return useMemo(() => [{ style: 'planned', positions: decodeOutline(outline) }], [outline]);
}

export function OutlineThumbnail({
  outline,
  width = DEFAULT_SIZE,
  height = DEFAULT_SIZE,
}: OutlineThumbnailProps) {
  const runs = useOutlineRuns(outline);
  return <RouteThumbnail runs={runs} width={width} height={height} />;
}
