export const en = {
  unnamed: 'Unnamed plant',
  identifying: 'Identifying your plant…',
  saved: 'Saved to your collection',
  scansLeft_one: '{{count}} scan left today',
  scansLeft_other: '{{count}} scans left today',
  unknownPlantWarning: 'Don’t eat or touch a plant or mushroom you don’t know.',
  actions: {
    scan: 'Scan a plant',
    scanAnother: 'Scan another',
    retake: 'Retake',
    save: 'Save to collection',
    identifyLater: 'Save and identify later',
    tryAnotherPhoto: 'Try another photo',
    getUnlimitedScans: 'Get unlimited scans',
    listen: 'Read aloud',
    stopListening: 'Stop reading',
    viewPhoto: 'View the whole photo',
  },
  camera: {
    hint: 'Fill the frame with one flower or leaf',
    offlineHint: 'No signal. We’ll identify your photo later.',
    permissionTitle: 'Point your camera at a plant',
    permissionMessage:
      'Allow camera access to scan what you find, or use a photo you already have.',
    allow: 'Allow camera',
    openSettings: 'Open settings',
    failedTitle: 'The camera didn’t start',
    failedMessage: 'Another app may be using it.',
  },
  match: {
    species: { label: 'Likely match', withName: 'Likely match: {{name}}' },
    genus: {
      label: 'Likely match · genus only',
      withName: 'Likely genus: {{name}}',
      explanation: 'We can’t tell the exact species from this photo.',
    },
    sample: {
      label: 'Sample result',
      withName: 'Sample result: {{name}}',
      explanation: 'This is a fixed example, not the plant in your photo.',
    },
  },
  status: {
    waiting: {
      tag: 'Waiting',
      title: 'Saved for later',
      message:
        'The photo is in your collection. We’ll identify it as soon as there’s a connection.',
    },
    limitReached: {
      tag: 'Waiting for a scan',
      title: 'Waiting for your next free scan',
      message:
        'Today’s free scans are used up. The photo stays in your collection, and we’ll identify it when you have scans again.',
    },
    unavailable: {
      tag: 'Waiting',
      title: 'Plant identification is unavailable',
      message: 'The service can’t identify plants at the moment. This didn’t use a scan.',
    },
    unidentified: {
      tag: 'Not identified',
      title: 'Couldn’t identify, try another photo',
      message:
        'This didn’t use a scan. We can’t recognize mushrooms, and many Korean and Japanese plants are unknown to us.',
    },
    invalidPhoto: {
      tag: 'Not identified',
      title: 'We couldn’t read this photo',
      message: 'The file is damaged, too large or not a photo. This didn’t use a scan.',
    },
  },
  tips: {
    subject: 'Choose a flower or fruit if there is one',
    framing: 'Get close and keep one plant in the middle',
    light: 'Hold still and avoid harsh shadows',
  },
  discard: {
    title: 'Discard this result?',
    message: 'The photo and its result won’t be saved.',
    confirm: 'Discard',
  },
  collection: {
    title: 'My plants',
    search: 'Search names and notes',
    count_one: '{{count}} plant',
    count_other: '{{count}} plants',
    mayBeToxic: 'May be toxic',
    emptyTitle: 'What’s growing on your trail?',
    emptyMessage:
      'Take a photo of a flower or leaf to get a likely name and start your collection.',
    noResultsTitle: 'No matching plants',
    noResultsMessage: 'Try another name, or a word from your notes.',
    offline: 'You’re offline. New photos will be identified later.',
    syncFailed: 'Couldn’t sync your collection. Everything on this phone is kept.',
    disclaimer:
      'Names are likely matches, for reference only. Never use them to decide whether to eat or touch a plant.',
  },
  details: {
    backedUp: 'Backed up',
    notBackedUp: 'Not backed up yet',
    foundOnHike: 'Found on this hike',
    addNote: 'Add a note',
  },
  edit: {
    title: 'Edit plant',
    name: 'Name',
    nameHint: 'Your own name doesn’t change the description or the toxicity note.',
    note: 'Note',
    notePlaceholder: 'Where it grew, what caught your eye…',
    tooLong: 'Use up to {{maxLength}} characters.',
    discardTitle: 'Discard your changes?',
  },
  deletion: {
    title: 'Delete this plant?',
    message: '“{{title}}” and its photo will be removed from all your devices.',
    missing: 'This plant was deleted',
  },
  hike: {
    title: 'Plants on this hike',
    empty: 'No plants on this hike',
    found_one: '{{count}} plant found',
    found_other: '{{count}} plants found',
  },
} as const;
