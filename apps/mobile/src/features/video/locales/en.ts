export const en = {
  title: '3D video',
  titleWithDuration: '3D video · {{duration}}',
  inProgress: 'Making video…',
  actions: {
    create: 'Make video',
    update: 'Update',
    play: 'Play the video',
    pause: 'Pause the video',
    share: 'Share video',
  },
  states: {
    awaitingBackup: 'Available once this hike is backed up.',
    none: 'Fly over this route in a short video that you can share.',
    queued: 'Your video is being made. You can leave this screen.',
    ready: 'The first and last {{distance}} stay private.',
    outdated: 'This video is out of date. Update it before you share.',
    renderError: 'We couldn’t make this video.',
    encoderMissing: 'This server can’t make videos right now. Try again later.',
    trackTooShort: 'Too short for a video: the first and last {{distance}} stay private.',
  },
  player: { loading: 'Loading the video' },
} as const;
