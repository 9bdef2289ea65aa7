export const en = {
  ready: {
    title: 'Ready to hike',
    message: 'Start, then put your phone away. Summits count by themselves, even with no signal.',
  },
  actions: {
    start: 'Start recording',
    follow: 'Follow this route',
    findTrail: 'Find a trail',
    pause: 'Pause',
    resume: 'Resume',
    stop: 'Stop',
    finish: 'Finish',
    showPosition: 'Show my position',
  },
  status: { recording: 'Recording', paused: 'Paused', interrupted: 'Unfinished hike' },
  figures: {
    distance: 'Distance',
    time: 'Time',
    speed: 'Speed',
    altitude: 'Altitude',
    gain: 'Elevation gain',
    movingTime: 'Moving time',
    highest: 'Highest point',
  },
  legend: { slow: 'Slow', fast: 'Fast' },
  gps: {
    accuracy: 'GPS ±{{accuracy}}',
    weak: 'Weak GPS ±{{accuracy}}',
    searching: 'Finding GPS',
    off: 'GPS off',
  },
  daylight: {
    remaining: '{{duration}} of daylight',
    sunrise: 'Sunrise {{time}}',
    dark: 'After sunset',
  },
  summit: { title: 'Summit reached', top100: '{{number}} of the Top 100' },
  notification: {
    recording: 'Recording your hike',
    paused: 'Hike paused',
    controls: 'Hike controls',
  },
  alerts: {
    saved: { title: 'Hike saved', message: 'You’ll find it in My records.' },
    longStop: {
      title: 'Taking a break?',
      message: 'You haven’t moved for {{minutes}} minutes. Recording goes on unless you pause it.',
    },
    permissionLost: {
      title: 'Your hike isn’t being recorded',
      message: 'Allow precise location to continue. Your track so far is safe.',
    },
    gpsOff: {
      title: 'GPS is off',
      message: 'Turn on location in your phone’s settings. Anything already recorded is safe.',
    },
    storageFull: {
      title: 'Can’t save to this phone',
      message:
        'Free up storage space and don’t close the app. Your track is saved as soon as there’s room.',
    },
    lowBattery: {
      title: 'Battery is low',
      message: 'Battery saver checks your position less often and keeps recording.',
    },
  },
  shortAlerts: {
    longStop: 'Taking a break?',
    gpsOff: 'GPS is off. Turn it on in settings.',
    storageFull: 'Storage is full. Free up space and keep the app open.',
    lowBattery: 'Save battery?',
  },
  foregroundOnly: 'Recording may stop while the screen is off.',
  vehicle: 'Too fast for walking. This part isn’t counted.',
  batterySaver: {
    title: 'Battery saver',
    description: 'Records a point every {{seconds}} seconds.',
    enable: 'Turn on',
  },
  options: 'Hike options',
  finishDialog: {
    title: 'Finish this hike?',
    save: 'Save hike',
    discard: 'Discard',
    emptyTitle: 'Nothing recorded yet',
    emptyMessage: 'Your position hasn’t been found, so there’s no track to save.',
  },
  discardDialog: {
    title: 'Discard this hike?',
    message: 'Its track and summits will be gone for good.',
  },
  recoveryDialog: {
    title: 'Your hike is safe',
    message: 'The app closed before you finished. Everything up to that moment was saved.',
  },
} as const;
