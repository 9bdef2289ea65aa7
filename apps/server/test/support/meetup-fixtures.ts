import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { FakeClock } from './fake-clock';
import { test as serverTest } from './fixtures';
import { createMeetupHiker, insertMeetupCatalog } from './meetup-hiker';

export function expectError(request, code) {
  return expect(request).rejects.toMatchObject({ code });
}

/** `host` has created the meetup; `applicant` has asked to join; `participant` is approved. */
export const test = serverTest.extend({
  async server({ sharedServer }, use) {
    sharedServer.clock.setTime(new FakeClock().getTimeMs());
    await sharedServer.database.deleteFrom('meetups').execute();
    await insertMeetupCatalog(sharedServer.database);
    await use(sharedServer);
  },
  meetupId: ({ server: _server }, use) => use(randomUUID()),
  createHiker: ({ server, meetupId }, use) =>
    use((profile) => createMeetupHiker(server, meetupId, profile)),
  async host({ createHiker }, use) {
    const host = await createHiker();
    await host.saveMeetup();
    await use(host);
  },
  visitor: async ({ createHiker, host: _host }, use) =>
    use(await createHiker({ displayName: 'Hiker B' })),
  async applicant({ createHiker, host: _host }, use) {
    const applicant = await createHiker({ displayName: 'Hiker C' });
    await applicant.sendRequest();
    await use(applicant);
  },
  async participant({ createHiker, host }, use) {
    const participant = await createHiker({ displayName: 'Hiker D' });
    await participant.sendRequest();
    await host.decideRequest(participant, 'approved');
    await use(participant);
  },
});
