import { openMountain, SAMPLE_MOUNTAIN_NAME } from './support/catalog';
import { sendFromComposer } from './support/chat';
import { expect, test } from './support/fixtures';
import { getFutureDate, openField, pickLibraryPhotos } from './support/meetups';
import { listPushes, tapLatestPush } from './support/pushes';

const listPushBodies = async (phone) => (await listPushes(phone)).map(({ body }) => body);

async function pickStartPart(phone, labelKey, value) {
  await openField(phone, labelKey);
  await phone.page.locator(`input[type=${labelKey}]`).fill(value);
  await phone.tapButton('Done');
}

test('two hikers create, join, discuss and photograph a meetup', async ({ createHiker }) => {
  const host = await createHiker({ displayName: 'Hiker A' });
  const guest = await createHiker({ displayName: 'Hiker B' });

  await test.step('the host creates it', async () => {
    await host.tapButton('Open menu');
    await host.tapButton('Meetups');
    await host.tapButton('New meetup');
    await openField(host, 'mountain');
    await host.page.getByRole('textbox', { name: 'Search mountains' }).fill(SAMPLE_MOUNTAIN_NAME);
    await host.page.getByRole('button', { name: SAMPLE_MOUNTAIN_NAME }).first().click();
    await pickStartPart(host, 'date', getFutureDate(1));
    await pickStartPart(host, 'time', '07:30');
    await host.page.getByLabel('Title (optional)').fill('Dawn patrol');
    await host.tapButton('Create meetup');
    await host.tapButton('I agree');
    await expect(host.page.getByRole('heading', { name: 'Dawn patrol' })).toBeVisible();
    await expect(host.getText(/, 07:30$/)).toBeVisible();
  });

  await test.step('the guest finds it on Mountain detail and asks to join', async () => {
    await openMountain(guest);
    await guest.getText('Dawn patrol').click();
    await guest.tapButton('Ask to join');
    await expect(guest.getButton('Withdraw request')).toBeVisible();
    await guest.tapButton('Back');
  });

  await test.step('the host approves, and the push opens the meetup', async () => {
    await host.tapButton('Approve');
    await expect.poll(() => listPushBodies(guest)).toEqual([expect.stringContaining('You’re in!')]);
    await tapLatestPush(guest);
    await expect(guest.getText(/^Going$/)).toBeVisible();
  });

  await test.step('a comment arrives live', async () => {
    await host.getText('Comments').click();
    await guest.getText('Comments').click();
    await sendFromComposer(guest, 'I can drive two people');
    await guest.tapButton('I agree');
    await expect(host.getText('I can drive two people')).toBeVisible();
    await host.tapButton('Back');
    await guest.tapButton('Back');
  });

  await test.step('photos appear live, and their owner deletes one', async () => {
    await guest.tapButton('Add photos');
    await pickLibraryPhotos(guest, ['green', 'orange']);
    await expect(host.getButton('Photo by Hiker B')).toHaveCount(2);
    await guest.getButton('Your photo').first().click();
    await guest.page.getByLabel('Photo viewer').getByLabel('More options').click();
    await guest.tapButton('Delete photo');
    await guest.tapButton('Delete');
    await expect(host.getButton('Photo by Hiker B')).toHaveCount(1);
  });
});
