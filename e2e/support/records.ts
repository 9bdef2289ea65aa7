import { writeGpx } from '@hiking/domain/gpx';

export function buildFile(name, content) {
  return { name, mimeType: 'application/gpx+xml', buffer: Buffer.from(content) };
}

export async function buildGpxFile(title, points) {
  return buildFile(`${title}.gpx`, await writeGpx({ title, points }));
}

/** Picks `files` in My records, which opens the results of the import. */
export async function pickGpxFiles(phone, files) {
  await phone.openTab(phone.t('common:navigation.records'));
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton(phone.t('records:actions.import'));
  await (await fileChooser).setFiles(files);
}

/** Imports `files` and returns to My records. */
export async function importGpxFiles(phone, files) {
  await pickGpxFiles(phone, files);
  await phone.tapButton(phone.t('common:actions.done'));
}

export function getRecordRow(phone, title) {
  return phone.page.getByRole('button').filter({ hasText: title });
}
