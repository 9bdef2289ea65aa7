import { randomUUID } from 'node:crypto';
import { sendAlertEndpoint } from '@hiking/api/crew-events';
import { createCrewEndpoint, getActiveCrewEndpoint, joinCrewEndpoint } from '@hiking/api/crews';

export const FIX_REPORT = { lat: 37.46609, lon: 126.96184, accM: 8, ageMs: 0 };

export async function signInHiker(server, profile = {}) {
  const { api, user, sessionToken } = await server.signIn(profile);
  return {
    api,
    user,
    sessionToken,
    createCrew: async (crewId = randomUUID()) =>
      (
        await api.request(createCrewEndpoint, {
          params: { crewId },
          body: { name: 'Saturday club' },
        })
      ).crew,
    joinCrew: ({ pin }) => api.request(joinCrewEndpoint, { body: { pin } }),
    getSnapshot: async () => (await api.request(getActiveCrewEndpoint)).snapshot,
    sendAlert: (crew, report = {}, alertId = randomUUID()) =>
      api.request(sendAlertEndpoint, {
        params: { crewId: crew.id, alertId },
        body: { type: 'sos', ageMs: 0, fix: FIX_REPORT, ...report },
      }),
  };
}

/** Returns a crew of Hiker A, who leads it, and Hiker B. */
export async function createTestCrew(server) {
  const leader = await signInHiker(server);
  const member = await signInHiker(server, { displayName: 'Hiker B' });
  const crew = await leader.createCrew();
  await member.joinCrew(crew);
  return { crew, leader, member, params: { crewId: crew.id } };
}
