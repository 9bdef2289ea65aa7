import { randomUUID } from 'node:crypto';
import {
  decideJoinRequestEndpoint,
  saveMeetupEndpoint,
  sendJoinRequestEndpoint,
} from '@hiking/api/meetups';
import { toLocalDateTime } from '@hiking/domain/meetup';
import { DAY_MS } from '@hiking/domain/time';
import { getLocalDate } from '@hiking/domain/time-zone';
import sharp from 'sharp';
import { TIME_ZONE } from './account';
import { acceptContentTerms } from './chat';

export function getFutureDate(dayCount) {
  return getLocalDate(Date.now() + dayCount * DAY_MS, TIME_ZONE);
}

export function getFutureStart(delayMs) {
  return toLocalDateTime(Date.now() + delayMs, TIME_ZONE);
}

export async function createMeetup(host, trail, overrides = {}) {
  await acceptContentTerms(host);
  const body = {
    mountainId: trail.mountainId,
    trailId: trail.id,
    title: 'Saturday ridge walk',
    localStart: `${getFutureDate(3)}T09:00`,
    capacity: 6,
    description: '',
    meetingPoint: 'Trailhead sign',
    meetingPosition: trail.trailhead,
    ...overrides,
  };
  return host.api.request(saveMeetupEndpoint, { params: { meetupId: randomUUID() }, body });
}

export function sendJoinRequest(account, { id: meetupId }) {
  return account.api.request(sendJoinRequestEndpoint, { params: { meetupId } });
}

export async function addParticipant(host, meetup, account) {
  await sendJoinRequest(account, meetup);
  const params = { meetupId: meetup.id, userId: account.user.id };
  await host.api.request(decideJoinRequestEndpoint, { params, body: { state: 'approved' } });
}

/** Opens the picker of a form field whose label has the key `labelKey`. */
export async function openField(phone, labelKey) {
  await phone.page.getByRole('button', { name: `${phone.t(`meetups:form.${labelKey}`)}:` }).click();
}

/** In the open photo chooser, picks one generated JPEG of each color. */
export async function pickLibraryPhotos(phone, colors) {
  const files = colors.map(async (background) => ({
    name: `${background}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await sharp({ create: { width: 800, height: 600, channels: 3, background } })
      .jpeg()
      .toBuffer(),
  }));
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton(phone.t('photos:chooser.library'));
  await (await fileChooser).setFiles(await Promise.all(files));
}
