import { getMissionsEndpoint } from '@hiking/api/missions';
import { uploadRecord } from '../../apps/server/test/support/upload-record';
import { expect } from './fixtures';

/** Uploads a recorded hike as another phone of `account` would, and waits until missions count it. */
export async function uploadHike({ api }, points, input = {}) {
  const recordId = await uploadRecord({ url: process.env.E2E_BASE_URL }, api, points, input);
  await expect
    .poll(async () => (await api.request(getMissionsEndpoint, {})).isUpdating, { timeout: 60_000 })
    .toBe(false);
  return recordId;
}

export async function openMissions(phone) {
  await phone.tapButton(phone.t('common:actions.openMenu'));
  await phone.tapButton(phone.t('common:navigation.missions'));
}
