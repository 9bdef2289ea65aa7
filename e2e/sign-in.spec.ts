import { signOutEndpoint } from '@hiking/api/auth';
import { getProfileEndpoint } from '@hiking/api/users';
import { expect, test } from './support/fixtures';
import { fillField, getWrongCode, openSettings, requestSignInCode } from './support/sign-in';

function getMapTab(phone) {
  return phone.page.getByRole('tab', { name: 'Map' });
}

async function signUp(phone) {
  await phone.tapButton('Continue with e-mail');
  await fillField(phone, 'onboarding:code.label', await requestSignInCode(phone));
  await fillField(phone, 'onboarding:displayName.label', 'Hiker A');
  await phone.tapButton('Continue');
}

test('a new user signs up, grants the permissions and reaches the map', async ({ createPhone }) => {
  const phone = await createPhone();

  await signUp(phone);
  await phone.tapButton('Allow location');
  await phone.tapButton('Allow notifications');

  await expect(getMapTab(phone)).toBeVisible();
});

test('a user who refuses location reaches the map after the explainer', async ({ createPhone }) => {
  const phone = await createPhone({
    permissions: { location: 'blocked', notifications: 'blocked' },
  });
  await signUp(phone);
  await expect(phone.getButton('Open settings')).toBeVisible();

  await phone.tapButton('Browse without location');

  await expect(getMapTab(phone)).toBeVisible();
});

test('the correct code works after a wrong one', async ({ createPhone }) => {
  const phone = await createPhone();
  await phone.tapButton('Continue with e-mail');
  const code = await requestSignInCode(phone);
  await fillField(phone, 'onboarding:code.label', getWrongCode(code));
  await expect(phone.getText('That code isn’t right')).toBeVisible();

  await fillField(phone, 'onboarding:code.label', code);

  await expect(phone.getText('What’s your name?')).toBeVisible();
});

test('a revoked session keeps the app open and offers a new sign-in', async ({ hiker }) => {
  await hiker.account.api.request(signOutEndpoint, {});

  await hiker.relaunchApp();

  await expect(hiker.getButton(/Sign in again/)).toBeVisible();
  await expect(getMapTab(hiker)).toBeVisible();
});

test('a language chosen offline reaches the server after a reconnection', async ({ hiker }) => {
  await openSettings(hiker);
  await hiker.setOnline(false);
  await hiker.page.getByRole('radio', { name: '한국어' }).click();
  await expect(hiker.page.getByRole('heading', { name: '설정' })).toBeVisible();

  await hiker.setOnline(true);

  await expect
    .poll(() => hiker.account.api.request(getProfileEndpoint, {}))
    .toMatchObject({ lang: 'ko' });
});

test('sign-out revokes the session on the server', async ({ hiker }) => {
  await openSettings(hiker);

  await hiker.tapButton('Sign out');
  await hiker.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(hiker.getButton('Continue with e-mail')).toBeVisible();
  await expect
    .poll(() => hiker.account.api.request(getProfileEndpoint, {}).catch(({ code }) => code))
    .toBe('unauthorized');
});
