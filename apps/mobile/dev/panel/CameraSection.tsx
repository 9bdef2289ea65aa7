import { useStore } from 'zustand';
import { chooseFiles } from '../device/browser-document-picker';
import type { Simulator } from '../simulator';
import { CheckboxControl } from './controls';

const ANGLE_CONTROLS = [
  { field: 'headingDeg', label: 'Heading', min: 0, max: 359 },
  { field: 'pitchDeg', label: 'Pitch', min: -10, max: 10 },
  { field: 'compassErrorDeg', label: 'Compass error', min: -20, max: 20 },
] as const;

export function CameraSection({ simulator }: { simulator: Simulator }) {
  const { camera, orientation } = simulator;
  const { sceneUrl, isAvailable } = useStore(camera.store);
  const orientationState = useStore(orientation.store);

  async function chooseScene(): Promise<void> {
    const [file] = await chooseFiles({ accept: 'image/*', multiple: false });
    if (file) camera.store.setState({ sceneUrl: URL.createObjectURL(file) });
  }

  return (
    <section>
      <h2>Camera</h2>
      {ANGLE_CONTROLS.map(({ field, label, min, max }) => (
        <label key={field}>
          {label} {orientationState[field]}°
          <input
            type="range"
            min={min}
            max={max}
            value={orientationState[field]}
            onChange={({ target }) => orientation.store.setState({ [field]: target.valueAsNumber })}
          />
        </label>
      ))}
      <CheckboxControl
        label="Has a compass"
        isChecked={orientationState.hasCompass}
        onChange={(hasCompass) => orientation.store.setState({ hasCompass })}
      />
      <CheckboxControl
        label="Camera is available"
        isChecked={isAvailable}
        onChange={(isChecked) => camera.store.setState({ isAvailable: isChecked })}
      />
      <button onClick={chooseScene}>Choose a camera image</button>
      {sceneUrl !== null && (
        <button onClick={() => camera.store.setState({ sceneUrl: null })}>Show the terrain</button>
      )}
    </section>
  );
}
