import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const { FIXTURE_DIRECTORY } = process.env;

/** The real model and the sample identifier both call this photo a buttercup. */
const BUTTERCUP_PHOTO = 'known_species/ranunculus_acris';

/** Returns a real photo or, without FIXTURE_DIRECTORY, a plain green one. */
function loadPlantPhoto(name = BUTTERCUP_PHOTO) {
  if (FIXTURE_DIRECTORY)
    return readFile(path.join(FIXTURE_DIRECTORY, 'plants/photos', `${name}_1.jpg`));
  return sharp({ create: { width: 480, height: 640, channels: 3, background: '#3D7F53' } })
    .jpeg()
    .toBuffer();
}

export async function setCameraPhoto(phone, name?: string) {
  const sceneUrl = `data:image/jpeg;base64,${(await loadPlantPhoto(name)).toString('base64')}`;
  await phone.runInSimulator(({ camera }, state) => camera.store.setState(state), { sceneUrl });
}

/** Opens the camera from a screen with the scan button, and takes a photo. */
export async function scanPlant(phone, name?: string) {
  await setCameraPhoto(phone, name);
  await phone.tapButton(phone.t('plants:actions.scan'));
  await phone.tapButton(phone.t('photos:chooser.camera'));
}

export async function collectPlant(phone, name?: string) {
  await scanPlant(phone, name);
  await phone.tapButton(phone.t('plants:actions.save'));
}
