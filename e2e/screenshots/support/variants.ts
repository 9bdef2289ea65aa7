const SMALL_PHONE = { viewport: { width: 360, height: 640 } };
const LARGE_TEXT_PHONE = { ...SMALL_PHONE, fontScale: 1.5 };

/** Each language appears in both themes, and with both normal and large text. */
export const VARIANTS = {
  'en-light': { language: 'en', colorScheme: 'light' },
  'ko-dark': { language: 'ko', colorScheme: 'dark' },
  'ja-small': { language: 'ja', colorScheme: 'light', ...SMALL_PHONE },
  'en-large': { language: 'en', colorScheme: 'dark', ...LARGE_TEXT_PHONE },
  'ko-large': { language: 'ko', colorScheme: 'light', ...LARGE_TEXT_PHONE },
  'ja-large': { language: 'ja', colorScheme: 'dark', ...LARGE_TEXT_PHONE },
};
