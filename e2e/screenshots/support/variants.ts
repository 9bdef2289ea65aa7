const SMALL_VIEWPORT = { width: 360, height: 640 };

/** Together these cover both themes, the three languages and both phone sizes. */
export const VARIANTS = {
  'en-light': { language: 'en', colorScheme: 'light' },
  'ko-dark': { language: 'ko', colorScheme: 'dark' },
  'ja-small': { language: 'ja', colorScheme: 'light', viewport: SMALL_VIEWPORT },
};
