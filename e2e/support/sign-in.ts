import { createEmailAddress, readSignInCode } from './account';

export function fillField(phone, labelKey, text) {
  return phone.page.getByRole('textbox', { name: phone.t(labelKey) }).fill(text);
}

/** Submits the e-mail screen and returns the code that the server sent. */
export async function requestSignInCode(phone, email = createEmailAddress()) {
  await fillField(phone, 'onboarding:email.label', email);
  await phone.tapButton(phone.t('onboarding:email.submit'));
  await phone.getText(phone.t('onboarding:code.title')).waitFor();
  return readSignInCode(email);
}

export function getWrongCode(code) {
  return code === '135790' ? '246801' : '135790';
}

export async function openSettings(phone) {
  await phone.tapButton(phone.t('actions.openMenu'));
  await phone.tapButton(phone.t('navigation.settings'));
}
