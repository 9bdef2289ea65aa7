export const en = {
  tabs: { label: 'What to share', card: 'Card', proof: 'Proof photo', video: 'Video' },
  format: 'Image shape',
  exportFailed: 'Couldn’t create the image. Check your phone’s storage and try again.',
  privacy: {
    title: 'Hide start and finish',
    endsHidden: 'Leaves out the first and last {{distance}}.',
    allHidden: 'The whole route is within about {{distance}} of them.',
    visible: 'Anyone can see where you set off.',
  },
  card: {
    preview: 'Preview of your card',
    share: 'Share card',
    designs: { relief: 'Terrain', map: 'Map', poster: 'Poster' },
    backgroundOffline: 'You’re offline, so this card has a simple background.',
    backgroundUnavailable: 'No terrain is available, so this card has a simple background.',
  },
  proof: {
    title: 'Show that you were there',
    message: 'Pick your best photo, and we’ll add the summit, its height, the date and your route.',
    add: 'Add a photo',
    change: 'Change photo',
    preview: 'Preview of your proof photo',
    dragHint: 'Drag the photo to frame it.',
    saved: 'Saved',
    savedHint: 'Saved with this hike.',
    share: 'Share photo',
  },
  video: {
    title: 'Relive it in 3D',
    message: 'A short video flies over the terrain as your route grows.',
  },
} as const;
