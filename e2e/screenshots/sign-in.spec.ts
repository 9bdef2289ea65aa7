import { requestSignInCodeEndpoint, signOutEndpoint } from '@hiking/api/auth';
import { createEmailAddress } from '../support/account';
import { fillField, getWrongCode, requestSignInCode } from '../support/sign-in';
import { captureScreen, test } from './support/fixtures';

test('welcome', async ({ createPhone }) => {
  const phone = await createPhone();

  for (const pageName of ['explore', 'record', 'summit']) {
    await phone.openTab(phone.t(`onboarding:welcome.${pageName}.title`));
    await captureScreen(phone, `welcome-${pageName}`);
  }
  await phone.tapButton(/English|한국어|日本語/);
  await captureScreen(phone, 'welcome-language');
});

test('sign-in', async ({ createPhone }) => {
  const phone = await createPhone();
  const { t } = phone;

  await phone.tapButton(t('onboarding:welcome.continueWithEmail'));
  await captureScreen(phone, 'sign-in-email');

  await phone.setOnline(false);
  await fillField(phone, 'onboarding:email.label', createEmailAddress());
  await phone.tapButton(t('onboarding:email.submit'));
  await captureScreen(phone, 'sign-in-offline');

  await phone.setOnline(true);
  const error = { code: 'rateLimited', message: 'Limit reached', retryAfterSec: 600 };
  await phone.page.route(
    `**${requestSignInCodeEndpoint.path}`,
    (route) => route.fulfill({ status: 429, json: { error } }),
    { times: 1 },
  );
  await phone.tapButton(t('onboarding:email.submit'));
  await captureScreen(phone, 'sign-in-limit');

  const code = await requestSignInCode(phone);
  await fillField(phone, 'onboarding:code.label', code.slice(0, 4));
  await captureScreen(phone, 'sign-in-code');

  await fillField(phone, 'onboarding:code.label', getWrongCode(code));
  await captureScreen(phone, 'sign-in-code-wrong');

  await fillField(phone, 'onboarding:code.label', code);
  await fillField(phone, 'onboarding:displayName.label', 'Hiker A');
  await captureScreen(phone, 'sign-in-display-name');

  await phone.tapButton(t('actions.continue'));
  for (const status of ['requestable', 'blocked', 'approximate']) {
    await phone.setPermission('location', status);
    await captureScreen(phone, `permission-location-${status}`);
  }
  await phone.setPermission('location', 'granted');
  await captureScreen(phone, 'permission-notifications');
});

test('settings', async ({ hiker }) => {
  const { t } = hiker;

  await hiker.tapButton(t('actions.openMenu'));
  await captureScreen(hiker, 'drawer');

  await hiker.tapButton(t('navigation.settings'));
  await captureScreen(hiker, 'settings');

  await hiker.tapButton(t('settings:editName'));
  await captureScreen(hiker, 'settings-display-name');
  await hiker.tapButton(t('actions.cancel'));

  await hiker.tapButton(t('settings:signOut.action'));
  await captureScreen(hiker, 'settings-sign-out');
  await hiker.tapButton(t('actions.cancel'));

  await hiker.tapButton(t('settings:credits.title'));
  await captureScreen(hiker, 'settings-data-credits');
});

test('expired session', async ({ hiker }) => {
  await hiker.account.api.request(signOutEndpoint, {});
  await hiker.relaunchApp();
  await hiker.openTab(hiker.t('navigation.records'));
  await captureScreen(hiker, 'session-expired');

  await hiker.tapButton(new RegExp(hiker.t('onboarding:expired.title')));
  await captureScreen(hiker, 'session-renewal');
});
