import { useImperativeHandle, useRef } from 'react';
import { createStore, useStore } from 'zustand';
import type { CameraViewProps } from '../../src/platform/camera-view';
import { PhotoError } from '../../src/platform/photo-picker';
import { savePhoto } from './browser-photo-picker';

const FILL_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;

/** A camera that shows the image at `sceneUrl`, which the panel sets. */
export function createSimulatedCamera() {
  const store = createStore<{ sceneUrl: string | null }>(() => ({ sceneUrl: null }));

  function CameraView({ ref }: CameraViewProps) {
    const { sceneUrl } = useStore(store);
    const imageRef = useRef<HTMLImageElement>(null);

    useImperativeHandle(ref, () => ({
      async capturePhoto(options) {
        if (!imageRef.current) throw new PhotoError('cameraUnavailable', 'sceneUrl is null');
        await imageRef.current.decode();
        return savePhoto(imageRef.current, options);
      },
    }));

    if (sceneUrl === null) {
      return (
        <div
          style={{ ...FILL_STYLE, display: 'grid', placeItems: 'center', background: '#232D28' }}
        >
          <p style={{ color: '#F1F4EF', fontFamily: 'PretendardJP-Regular' }}>
            Choose a camera image in the panel.
          </p>
        </div>
      );
    }
    return (
      <img ref={imageRef} src={sceneUrl} alt="" style={{ ...FILL_STYLE, objectFit: 'cover' }} />
    );
  }

  return { store, CameraView };
}
