export const en = {
  title: 'Shared hikes',
  empty: 'Nobody has shared a hike yet. Add yours to remember the day together.',
  share: 'Share a hike',
  disclosure: 'The group will see its title, date, figures, summits and the outline of its route.',
  unshare: 'Stop sharing {{title}}',
  noHikes: 'No hikes to share',
  noHikesMessage: 'Record a hike on the Hike tab, and it will appear here.',
  notBackedUp: 'This hike isn’t backed up yet. Try again once it is.',
  totals: {
    hikers: 'Hikers',
    photos: 'Photos',
    distance: 'Combined',
  },
  limit: 'You can share up to {{maxCount}} hikes with one group.',
} as const;
