import { createI18n } from './create-i18n';
import { localesByNamespace } from './resources';

/** Returns the sorted placeholders of each message by key path, without English singular forms. */
function getPlaceholdersByKey(messages, keyPrefix = '') {
  const entries = Object.entries(messages).flatMap(([key, value]) => {
    if (typeof value !== 'string')
      return Object.entries(getPlaceholdersByKey(value, `${keyPrefix}${key}.`));
    if (key.endsWith('_one')) return [];
    return [[keyPrefix + key, [...new Set(value.match(/{{.+?}}/g))].sort()]];
  });
  return Object.fromEntries(entries);
}

describe.each(Object.entries(localesByNamespace))('namespace %s', (_namespace, locales) => {
  test.each(['ko', 'ja'])('has the keys and placeholders of en in %s', (language) => {
    expect(getPlaceholdersByKey(locales[language])).toEqual(getPlaceholdersByKey(locales.en));
  });
});

test('selects the English singular for a count of 1', () => {
  expect(createI18n('en').t('settings:signOut.unsentMessage', { count: 1 })).toContain(
    '1 item isn’t',
  );
});

test('selects the only Korean form for a count of 1', () => {
  expect(createI18n('ko').t('settings:signOut.unsentMessage', { count: 1 })).toContain('1개');
});

test.each(["o'brien&<b>@example.com", '$t(common:appName)', '{{minutes}}'])(
  'interpolates %s as plain text',
  (email) => {
    expect(createI18n('en').t('onboarding:code.message', { email, minutes: 10 })).toContain(email);
  },
);
