const SMALL_VIEWPORT = { width: 360, height: 640 };

/** Together these cover both themes, the three languages, both phone sizes and large text. */
export const VARIANTS = {
  'en-light': { language: 'en', colorScheme: 'light' },
  'ko-dark': { language: 'ko', colorScheme: 'dark' },
  'ja-small': { language: 'ja', colorScheme: 'light', viewport: SMALL_VIEWPORT },
  'en-large': { language: 'en', colorScheme: 'dark', viewport: SMALL_VIEWPORT, fontScale: 1.5 },
};
