/** The server's web pages. Each takes its language from the query parameter `lang`. */
export const PAGE_PATHS = {
  terms: '/terms',
  privacy: '/privacy',
  accountDeletion: '/delete-account',
} as const;

export type LegalPageName = 'terms' | 'privacy';
