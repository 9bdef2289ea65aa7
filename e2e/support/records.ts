import { computeDistanceM } from '@hiking/domain/geo';
import { toTrackPoints, writeGpx } from '@hiking/domain/gpx';

/** Times the vertices at a speed that falls with the gradient. */
export function buildWalk(polyline, startTime) {
  const points = toTrackPoints(polyline);
  points[0].t = Date.parse(startTime);
  for (const [index, point] of points.slice(1).entries()) {
    const previous = points[index];
    const climbM = Math.max(0, point.altM - previous.altM);
    point.t = previous.t + Math.ceil(computeDistanceM(previous, point) * 600 + climbM * 4000);
  }
  return points;
}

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
