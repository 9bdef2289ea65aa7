import { useEffect, useImperativeHandle, useRef } from 'react';
import { createStore, useStore } from 'zustand';
import type { CameraViewProps } from '../../src/platform/camera-view';
import { PhotoError } from '../../src/platform/photo-picker';
import { savePhoto } from './browser-photo-picker';
import type { SimulatedLocationProvider } from './simulated-location-provider';
import type { SimulatedOrientation } from './simulated-orientation';
import { TerrainCanvas } from './TerrainCanvas';

const FILL_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

const EMPTY_SCENE = (
  <div style={{ ...FILL_STYLE, display: 'grid', placeItems: 'center', background: '#232D28' }}>
    <p style={{ color: '#F1F4EF', fontFamily: 'PretendardJP-Regular' }}>
      Choose a trail or a camera image in the panel.
    </p>
  </div>
);

/** A camera that shows the image at `sceneUrl` or, without one, the terrain that the phone faces. */
export function createSimulatedCamera(
  orientation: SimulatedOrientation,
  locationProvider: SimulatedLocationProvider,
) {
  const store = createStore<{ sceneUrl: string | null; isAvailable: boolean }>(() => ({
    sceneUrl: null,
    isAvailable: true,
  }));

  function CameraView({ ref, onError }: CameraViewProps) {
    const { sceneUrl, isAvailable } = useStore(store);
    const { position } = useStore(locationProvider.store);
    const { headingDeg, pitchDeg } = useStore(orientation.store);
    const imageRef = useRef<HTMLImageElement>(null);
    const canvasRef = useRef<HTMLCanvasElement>(null);

    useEffect(() => {
      if (!isAvailable) onError?.();
    }, [isAvailable, onError]);

    useImperativeHandle(ref, () => ({
      async capturePhoto(options) {
        const scene = imageRef.current ?? canvasRef.current;
        if (!scene) throw new PhotoError('cameraUnavailable', 'There is no sceneUrl or terrain');
        await imageRef.current?.decode();
        return savePhoto(scene, options);
      },
    }));

    if (sceneUrl !== null) return <img ref={imageRef} src={sceneUrl} alt="" style={FILL_STYLE} />;
    if (position === null) return EMPTY_SCENE;
    return (
      <TerrainCanvas
        canvasRef={canvasRef}
        position={position}
        headingDeg={headingDeg}
        pitchDeg={pitchDeg}
        style={FILL_STYLE}
        fallback={EMPTY_SCENE}
      />
    );
  }

  return { store, CameraView };
}
