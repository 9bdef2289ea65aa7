export const en = {
  title: 'Album',
  add: 'Add photos',
  seeAll: 'See all ({{photoCount}})',
  photoCount_one: '{{count}} photo',
  photoCount_other: '{{count}} photos',
  ownPhoto: 'Your photo',
  photoBy: 'Photo by {{name}}',
  empty: {
    title: 'No photos yet',
    message:
      'Share your photos of the day. Only your group sees them, and location tags are removed.',
  },
  uploading_one: 'Uploading {{count}} photo…',
  uploading_other: 'Uploading {{count}} photos…',
  waiting_one: '{{count}} photo will upload when you have a signal.',
  waiting_other: '{{count}} photos will upload when you have a signal.',
  failed_one: '{{count}} photo wasn’t uploaded',
  failed_other: '{{count}} photos weren’t uploaded',
  limit:
    'An album holds up to {{maxCount}} photos, and {{maxOwnCount}} from each hiker. Delete some to add more.',
  delete: {
    action: 'Delete photo',
    title: 'Delete this photo?',
    message: 'It will be removed from the album for everyone.',
  },
} as const;
