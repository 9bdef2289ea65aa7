import { endCrewEndpoint, leaveCrewEndpoint } from '@hiking/api/crews';
import { deleteRecordEndpoint, saveRecordEndpoint } from '@hiking/api/records';
import {
  listSharedRecordsEndpoint,
  shareRecordEndpoint,
  unshareRecordEndpoint,
} from '@hiking/api/shared-records';
import { encodeTrackFile } from '@hiking/domain/record';
import { buildTrackPoints, TRACK_STARTED_AT } from '@hiking/domain/test/track-builder';
import { expect } from 'vitest';
import { createTestCrew } from './support/crew-hiker';
import { test as serverTest } from './support/fixtures';
import { uploadMedia } from './support/upload-media';

const POINTS = buildTrackPoints([{ durationSec: 600, speedMps: 1 }], { intervalSec: 30 });
const RECORD_INPUT = {
  title: 'Ridge walk',
  source: 'recorded',
  trailId: null,
  onFootRanges: [],
  createdAt: TRACK_STARTED_AT,
  startedAt: TRACK_STARTED_AT,
  endedAt: POINTS.at(-1).t,
  timeZone: 'Asia/Seoul',
};

/** An ended crew with which its member has shared one record. */
const test = serverTest.extend({
  async memory({ sharedServer }, use) {
    const { crew, leader, member } = await createTestCrew(sharedServer);
    const recordId = await uploadMedia(sharedServer, member.api, await encodeTrackFile(POINTS));
    const params = { crewId: crew.id, threadId: crew.id, recordId };
    await member.api.request(saveRecordEndpoint, { params, body: RECORD_INPUT });
    await leader.api.request(endCrewEndpoint, { params });
    await member.api.request(shareRecordEndpoint, { params });
    const listRecords = async ({ api }) =>
      (await api.request(listSharedRecordsEndpoint, { params })).records;
    await use({ leader, member, params, listRecords });
  },
});

test('shows a shared record to the other members', async ({ memory: { leader, listRecords } }) => {
  expect(await listRecords(leader)).toMatchObject([
    { displayName: 'Hiker B', title: 'Ridge walk', distanceM: expect.closeTo(600, -2) },
  ]);
});

test('does not list the records for another user', async ({ sharedServer, memory }) => {
  await expect(memory.listRecords(await sharedServer.signIn())).rejects.toMatchObject({
    code: 'notFound',
  });
});

test('does not let another user share the record', async ({ memory: { leader, params } }) => {
  await expect(leader.api.request(shareRecordEndpoint, { params })).rejects.toMatchObject({
    code: 'notFound',
  });
});

test('does not let another user unshare the record', async ({
  memory: { leader, params, listRecords },
}) => {
  await leader.api.request(unshareRecordEndpoint, { params });

  expect(await listRecords(leader)).toHaveLength(1);
});

test.for([
  ['unshares it', unshareRecordEndpoint],
  ['deletes it', deleteRecordEndpoint],
  ['leaves the crew', leaveCrewEndpoint],
])('hides a record when its owner %s', async ([_title, endpoint], { memory }) => {
  await memory.member.api.request(endpoint, { params: memory.params });

  expect(await memory.listRecords(memory.leader)).toEqual([]);
});
