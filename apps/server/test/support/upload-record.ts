import { saveRecordEndpoint } from '@hiking/api/records';
import { encodeTrackFile } from '@hiking/domain/record';
import { uploadMedia } from './upload-media';

/** Stores `points` as a recorded hike, unless `input` says otherwise, and returns its id. */
export async function uploadRecord(server, api, points, input = {}) {
  const recordId = await uploadMedia(server, api, await encodeTrackFile(points));
  const body = {
    title: 'Ridge walk',
    onFootRanges: [],
    source: 'recorded',
    trailId: null,
    startedAt: points[0].t,
    endedAt: points.at(-1).t,
    timeZone: 'Asia/Seoul',
    createdAt: points[0].t ?? 0,
    ...input,
  };
  await api.request(saveRecordEndpoint, { params: { recordId }, body });
  return recordId;
}
