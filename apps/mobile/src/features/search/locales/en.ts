export const en = {
  placeholder: 'Search mountains and trails',
  shortPlaceholder: 'Search',
  clearText: 'Clear search',
  mountains: 'Mountains',
  trails: 'Trails',
  recent: 'Recent',
  clearRecent: 'Clear',
  suggestions: 'Well-known mountains',
  noResults: {
    title: 'Nothing found for “{{query}}”',
    message: 'Check the spelling, or try the local name.',
  },
  trailsOffline: 'You’re offline, so only mountains are searched.',
} as const;
