import { computeBearingDeg } from '@hiking/domain/geo';

/** Taps a share button, and returns the path of the file that the share sheet received. */
export async function shareImage(phone, buttonName) {
  const download = phone.page.waitForEvent('download', { timeout: 60_000 });
  await phone.tapButton(buttonName);
  return (await download).path();
}

export async function chooseProofPhoto(phone, jpeg) {
  const { page, t } = phone;
  await phone.tapButton(t('sharing:proof.add'));
  const fileChooser = page.waitForEvent('filechooser');
  await phone.getText(t('photos:chooser.library')).click();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: jpeg });
}

export async function setOrientation(phone, state) {
  await phone.runInSimulator(({ orientation }, value) => orientation.store.setState(value), state);
}

/** Moves the phone to `position` and turns it towards the summit of `mountain`. */
export async function faceMountain(phone, position, mountain) {
  await phone.setPosition(position);
  await setOrientation(phone, { headingDeg: computeBearingDeg(position, mountain) });
}

export async function dragHorizontally({ page }, distance, y = 130) {
  await page.mouse.move(120, y);
  await page.mouse.down();
  await page.mouse.move(120 + distance, y, { steps: 20 });
  await page.mouse.up();
}
