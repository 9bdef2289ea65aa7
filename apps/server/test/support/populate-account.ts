import { randomUUID } from 'node:crypto';
import { reportPositionEndpoint, sendAlertEndpoint } from '@hiking/api/crew-events';
import { createCrewEndpoint, joinCrewEndpoint } from '@hiking/api/crews';
import { sendMessageEndpoint } from '@hiking/api/messages';
import { acceptContentTermsEndpoint } from '@hiking/api/moderation';
import { consumeUseEndpoint } from '@hiking/api/quotas';
import { buildTrackPoints } from '@hiking/domain/test/track-builder';
import { DAY_MS } from '@hiking/domain/time';
import { grantPremium } from './grant-premium';
import { registerPushToken } from './register-push-token';
import { uploadPhoto } from './upload-photo';
import { uploadRecord } from './upload-record';

export const SHARED_FIX = { lat: 37.658123, lon: 126.978456, accM: 5, ageMs: 0 };
export const MESSAGE_TEXT = 'Meet at the second spring';

export function saveRecord(server, api) {
  const points = buildTrackPoints([{ durationSec: 30, speedMps: 1 }], { intervalSec: 5 });
  return uploadRecord(server, api, points, { source: 'imported' });
}

/** Gives the user of `api` a record, a purchase, and a crew with a position, an SOS and a message. */
export async function populateAccount(server, api) {
  const crewMember = await server.signIn({ displayName: 'Hiker B' });
  const crewId = randomUUID();
  const pushToken = await registerPushToken(api);
  await saveRecord(server, api);
  await api.request(consumeUseEndpoint, { body: { feature: 'preview3d', useId: randomUUID() } });
  await grantPremium(api, server.clock.getTimeMs() + DAY_MS);

  await api.request(acceptContentTermsEndpoint);
  const { crew } = await api.request(createCrewEndpoint, {
    params: { crewId },
    body: { name: 'Crew A' },
  });
  await crewMember.api.request(joinCrewEndpoint, { body: { pin: crew.pin } });
  await registerPushToken(crewMember.api);
  await api.request(reportPositionEndpoint, {
    params: { crewId },
    body: { ...SHARED_FIX, batteryPercent: 50, progress: null },
  });
  await api.request(sendAlertEndpoint, {
    params: { crewId, alertId: randomUUID() },
    body: { type: 'sos', ageMs: 0, fix: SHARED_FIX },
  });
  await api.request(sendMessageEndpoint, {
    params: { threadId: crewId, messageId: randomUUID() },
    body: { text: MESSAGE_TEXT, photoId: (await uploadPhoto(server, api)).id },
  });
  return { crewId, crewMember, pushToken };
}
