import { expect, test } from './support/fixtures';
import { fillField, requestSignInCode } from './support/sign-in';

test('a new user signs up, grants the permissions and reaches the map', async ({ createPhone }) => {
  const phone = await createPhone();

  await phone.tapButton('Continue with e-mail');
  await fillField(phone, 'onboarding:code.label', await requestSignInCode(phone));
  await fillField(phone, 'onboarding:displayName.label', 'Hiker A');
  await phone.tapButton('Continue');
  await phone.tapButton('Allow location');
  await phone.tapButton('Allow notifications');

  await expect(phone.page.getByRole('tab', { name: 'Map' })).toBeVisible();
});
