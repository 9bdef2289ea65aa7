import { getMembershipEndpoint } from '@hiking/api/purchases';
import { getAccountStatusEndpoint, getProfileEndpoint } from '@hiking/api/users';
import { expect, test } from './support/fixtures';
import { addVirtualAuthenticator } from './support/passkeys';
import { openSettings } from './support/sign-in';

function getHeading(phone, name) {
  return phone.page.getByRole('heading', { name });
}

function getAccountStatus({ api, sessionToken }) {
  return api.request(getAccountStatusEndpoint, { body: { sessionToken } });
}

async function expectPremium(phone) {
  await expect(phone.getText('Premium is active')).toBeVisible();
  expect(await phone.account.api.request(getMembershipEndpoint, {})).toHaveProperty(
    'entitlement.isPremium',
    true,
  );
}

test('a passkey signs in to the account that added it', async ({ hiker }) => {
  await addVirtualAuthenticator(hiker);
  await openSettings(hiker);
  await hiker.tapButton(/^Passkeys/);
  await hiker.tapButton('Add a passkey');
  await expect(hiker.getText('Browser preview')).toBeVisible();
  await hiker.tapButton('Back');
  await hiker.tapButton('Sign out');
  await hiker.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await hiker.tapButton('Sign in with a passkey');

  await hiker.tapButton('Open menu');
  await expect(hiker.getText(hiker.account.user.email)).toBeVisible();
});

test('a purchase activates premium', async ({ hiker }) => {
  await hiker.tapButton('Open menu');
  await hiker.tapButton('Premium');

  await hiker.tapButton('Subscribe for $0.00 a month');

  await expectPremium(hiker);
});

test('a restore activates a subscription from another phone', async ({ hiker }) => {
  await hiker.openScreen('Paywall');
  await hiker.runInSimulator(async ({ purchaseService }) => {
    await purchaseService.addSubscription();
  });

  await hiker.tapButton('Restore purchases');

  await expectPremium(hiker);
});

test('an expired subscription shows the offer again', async ({ hiker }) => {
  await hiker.openScreen('Paywall');
  await hiker.tapButton(/^Subscribe/);
  await hiker.tapButton('Done');

  await hiker.runInSimulator(({ purchaseService }) => purchaseService.expireSubscription());

  await hiker.openScreen('Paywall');
  await expect(getHeading(hiker, 'Hike without limits')).toBeVisible();
});

test('a language change reaches the open screens and the server', async ({ hiker }) => {
  await openSettings(hiker);

  await hiker.page.getByRole('radio', { name: '日本語' }).click();

  await hiker.tapButton('戻る');
  await expect(hiker.page.getByRole('tab', { name: '地図' })).toBeVisible();
  await expect
    .poll(() => hiker.account.api.request(getProfileEndpoint, {}))
    .toHaveProperty('lang', 'ja');
});

test('a deletion in the app removes the account and signs out', async ({ hiker }) => {
  await openSettings(hiker);
  await hiker.tapButton('Delete account');
  await expect(hiker.getText('Cancel Premium separately')).toBeVisible();

  await hiker.tapButton('Delete my account');
  await hiker.tapButton('Delete for good');

  await hiker.tapButton('OK');
  await expect(hiker.getButton('Continue with e-mail')).toBeVisible();
  expect(await getAccountStatus(hiker.account)).toEqual({
    isDeleted: true,
    hasDeletionRecord: true,
  });
});
