import { chooseFiles } from '../device/browser-document-picker';
import type { Simulator } from '../simulator';

export function CameraSection({ simulator }: { simulator: Simulator }) {
  async function chooseScene(): Promise<void> {
    const [file] = await chooseFiles({ accept: 'image/*', multiple: false });
    if (file) simulator.camera.store.setState({ sceneUrl: URL.createObjectURL(file) });
  }

  return (
    <section>
      <h2>Camera</h2>
      <button onClick={chooseScene}>Choose a camera image</button>
    </section>
  );
}
