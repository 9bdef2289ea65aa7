import { randomUUID } from 'node:crypto';
import {
  cancelMeetupEndpoint,
  startMeetupCrewEndpoint,
  withdrawJoinRequestEndpoint,
} from '@hiking/api/meetups';
import { deleteAccountEndpoint } from '@hiking/api/users';
import { preventUnitBreaks } from '@hiking/domain/format';
import { HOUR_MS } from '@hiking/domain/time';
import { PAST_SAMPLE } from '../../apps/server/dev/sample-meetups/samples';
import { createAccount } from '../support/account';
import { findTrail, openMountain } from '../support/catalog';
import {
  addParticipant,
  createMeetup,
  getFutureDate,
  getFutureStart,
  openField,
  pickLibraryPhotos,
  sendJoinRequest,
} from '../support/meetups';
import { captureScreen, MOUNTAIN_NAME, test as screenshotTest } from './support/fixtures';
import { failRequests, refuseRequests, stallRequests } from './support/requests';

const LIST_URL_PATTERN = /\/api\/meetups\?/;
const TITLE_BY_LANGUAGE = {
  en: 'Weekend ridge walk',
  ko: '주말 능선 산행',
  ja: '週末の稜線ハイク',
};

const test = screenshotTest.extend({
  /** Deleting the accounts keeps their meetups out of the next run, which reuses the database. */
  async otherAccounts({ hiker }, use) {
    const accounts = await Promise.all(
      ['B', 'C', 'D'].map((letter) => createAccount({ displayName: `Hiker ${letter}` })),
    );
    await use(accounts);
    for (const { api } of [hiker.account, ...accounts])
      await api.request(deleteAccountEndpoint, {});
  },
});

async function scrollDown({ page }, distance) {
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, distance);
}

async function selectTab({ page, t }, tabName) {
  await page.getByRole('radio', { name: t(`meetups:list.tabs.${tabName}`), exact: true }).click();
}

async function captureForm(hiker, mountainId) {
  const { t, page } = hiker;
  await hiker.openScreen('NewMeetup', {});
  await hiker.tapButton(t('meetups:form.create'));
  await captureScreen(hiker, 'meetups-form-invalid');
  await hiker.tapButton(t('common:actions.back'));

  await hiker.openScreen('NewMeetup', { mountainId });
  await captureScreen(hiker, 'meetups-form');
  await openField(hiker, 'trail');
  await page.getByRole('button', { name: '↑' }).first().click();
  await openField(hiker, 'pin');
  await captureScreen(hiker, 'meetups-form-pin');
  await hiker.tapButton(t('meetups:form.confirmPin'));
  await scrollDown(hiker, 2000);
  await captureScreen(hiker, 'meetups-form-end');
  await hiker.tapButton(t('common:actions.back'));
  await captureScreen(hiker, 'meetups-form-discard');
  await hiker.tapButton(t('meetups:form.discard.confirm'));
}

async function captureMemory(hiker) {
  await selectTab(hiker, 'past');
  await hiker.getText('Sample: ridge walk').click();
  await captureScreen(hiker, 'meetups-memory');
  await scrollDown(hiker, 560);
  await captureScreen(hiker, 'meetups-memory-album');
  await hiker.openScreen('Album', { threadId: PAST_SAMPLE.id });
  await captureScreen(hiker, 'meetups-album');
}

async function captureHostScreens(hiker, meetupId) {
  const { t } = hiker;
  await hiker.openScreen('MeetupDetail', { meetupId });
  await captureScreen(hiker, 'meetups-detail-host');
  await hiker.tapButton(t('common:actions.share'));
  await captureScreen(hiker, 'meetups-share');
  await hiker.tapButton(t('common:actions.close'));
  await hiker.openScreen('EditMeetup', { meetupId });
  await captureScreen(hiker, 'meetups-form-edit');
  await hiker.openScreen('MeetupComments', { meetupId });
  await captureScreen(hiker, 'meetups-comments');

  await hiker.openScreen('Album', { threadId: meetupId });
  await captureScreen(hiker, 'meetups-album-empty');
  await hiker.setOnline(false);
  await hiker.tapButton(t('albums:add'));
  await hiker.tapButton(t('moderation:terms.accept'));
  await pickLibraryPhotos(hiker, ['seagreen', 'orange']);
  await captureScreen(hiker, 'meetups-album-offline');
  await refuseRequests(hiker, /\/album\//, 403, 'forbidden');
  await hiker.setOnline(true);
  await hiker.getText(preventUnitBreaks(t('albums:failed', { count: 2 }))).waitFor();
  await captureScreen(hiker, 'meetups-album-rejected');
}

async function captureFailureStates(hiker) {
  await hiker.setPermission('location', 'blocked');
  await selectTab(hiker, 'nearby');
  await captureScreen(hiker, 'meetups-list-denied');
  await hiker.openScreen('MeetupDetail', { meetupId: randomUUID() });
  await captureScreen(hiker, 'meetups-detail-unavailable');

  await hiker.setPermission('location', 'granted');
  await hiker.relaunchApp();
  await stallRequests(hiker, LIST_URL_PATTERN);
  await hiker.openScreen('Meetups');
  await captureScreen(hiker, 'meetups-list-loading');
  await failRequests(hiker, LIST_URL_PATTERN);
  await selectTab(hiker, 'nearby');
  await captureScreen(hiker, 'meetups-list-error');
}

async function captureInvitation(hiker, host, trail) {
  const meetup = await createMeetup(host, trail, { localStart: getFutureStart(HOUR_MS) });
  await addParticipant(host, meetup, hiker.account);
  await host.api.request(startMeetupCrewEndpoint, { params: { meetupId: meetup.id } });
  await hiker.openTab(hiker.t('common:navigation.crew'));
  await captureScreen(hiker, 'crew-invitation');
  await hiker.account.api.request(withdrawJoinRequestEndpoint, { params: { meetupId: meetup.id } });
}

test('meetups', async ({ hiker, otherAccounts: [hikerB, hikerC, hikerD] }) => {
  const { t, account } = hiker;
  const { trail } = await findTrail(hiker, { mountainName: MOUNTAIN_NAME });
  await captureInvitation(hiker, hikerD, trail);

  const content = {
    title: TITLE_BY_LANGUAGE[account.user.lang],
    description: t('meetups:form.descriptionPlaceholder'),
    meetingPoint: t('meetups:form.meetingPointPlaceholder'),
  };
  const otherMeetup = await createMeetup(hikerB, trail, {
    ...content,
    localStart: `${getFutureDate(1)}T08:30`,
  });
  await addParticipant(hikerB, otherMeetup, hikerC);

  await hiker.openScreen('Meetups');
  await captureScreen(hiker, 'meetups-list');
  await hiker.setPosition(trail.trailhead);
  await selectTab(hiker, 'nearby');
  await hiker.getText('Saturday ridge walk').first().waitFor();
  await captureScreen(hiker, 'meetups-list-nearby');
  await selectTab(hiker, 'mine');
  await captureScreen(hiker, 'meetups-list-empty');
  await captureForm(hiker, trail.mountainId);
  await captureMemory(hiker);

  await hiker.openScreen('MeetupDetail', { meetupId: otherMeetup.id });
  await captureScreen(hiker, 'meetups-detail');
  await hiker.getText(t('meetups:detail.meetingPoint')).click();
  await captureScreen(hiker, 'meetups-meeting-point');
  await hiker.tapButton(t('common:actions.back'));
  await hiker.tapButton(t('meetups:actions.join'));
  await scrollDown(hiker, 2000);
  await captureScreen(hiker, 'meetups-detail-requested');

  const ownMeetup = await createMeetup(account, trail, {
    ...content,
    title: '',
    localStart: getFutureStart(HOUR_MS),
  });
  await addParticipant(account, ownMeetup, hikerB);
  for (const applicant of [hikerC, hikerD]) await sendJoinRequest(applicant, ownMeetup);
  await openMountain(hiker, MOUNTAIN_NAME);
  await hiker.getButton(t('meetups:mountain.create')).waitFor();
  await hiker.page.getByRole('button', { name: '↑' }).first().waitFor();
  await hiker.getButton(t('meetups:mountain.create')).scrollIntoViewIfNeeded();
  await captureScreen(hiker, 'meetups-mountain-section');
  await captureHostScreens(hiker, ownMeetup.id);

  await hikerB.api.request(cancelMeetupEndpoint, { params: { meetupId: otherMeetup.id } });
  await hiker.openScreen('MeetupDetail', { meetupId: otherMeetup.id });
  await captureScreen(hiker, 'meetups-detail-canceled');

  await hiker.openScreen('Meetups');
  await selectTab(hiker, 'mine');
  await captureScreen(hiker, 'meetups-list-mine');
  await hiker.setOnline(false);
  await selectTab(hiker, 'past');
  await captureScreen(hiker, 'meetups-list-offline');
  await hiker.setOnline(true);
  await captureFailureStates(hiker);
});
