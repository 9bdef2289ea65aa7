import { randomUUID } from 'node:crypto';
import { reportPositionEndpoint, sendAlertEndpoint } from '@hiking/api/crew-events';
import { createCrewEndpoint, joinCrewEndpoint } from '@hiking/api/crews';

export function joinCrew(account, { pin }) {
  return account.api.request(joinCrewEndpoint, { body: { pin } });
}

/** Creates a crew through the API. A phone that is launched afterwards starts in it. */
export async function createCrew(leaderAccount, memberAccounts = [], name = 'Saturday club') {
  const { crew } = await leaderAccount.api.request(createCrewEndpoint, {
    params: { crewId: randomUUID() },
    body: { name },
  });
  for (const account of memberAccounts) await joinCrew(account, crew);
  return crew;
}

export function reportPosition(account, crew, report) {
  return account.api.request(reportPositionEndpoint, {
    params: { crewId: crew.id },
    body: { accM: 8, ageMs: 0, batteryPercent: 80, progress: null, ...report },
  });
}

export function sendAlert(account, crew, type, position) {
  return account.api.request(sendAlertEndpoint, {
    params: { crewId: crew.id, alertId: randomUUID() },
    body: { type, ageMs: 0, fix: { accM: 8, ageMs: 0, ...position } },
  });
}
