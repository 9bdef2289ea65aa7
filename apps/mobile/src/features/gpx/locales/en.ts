export const en = {
  progress: '{{completedCount}} of {{totalCount}}',
  import: {
    inProgress: 'Importing…',
    finished: 'Import finished',
    nothingAdded: 'No records were added',
    added: 'Added',
    duplicates: 'Duplicates',
    failed: 'Not imported',
    stop: 'Stop importing',
  },
  outcomes: {
    hike: 'Added to your hikes',
    route: 'Added as a route, because it has no usable times',
    duplicate: 'Already in your records',
  },
  failures: {
    tooLarge: 'This file is larger than 10 MB.',
    invalidEncoding: 'This file isn’t readable text. Export it again as GPX, in UTF-8.',
    notGpx: 'This isn’t a GPX file.',
    malformed: 'This file is damaged or incomplete. Try exporting it again.',
    routeOnly:
      'This file has a planned route but no track points. Export it as a GPX track instead.',
    waypointsOnly: 'This file has only waypoints and no track points.',
    noTrackPoints: 'This file has no track points.',
    unreadable: 'This file couldn’t be opened. Save it to your phone and try again.',
    notSaved: 'This track couldn’t be saved. Check your phone’s storage.',
  },
  export: {
    all: 'Export all',
    allDescription: 'A ZIP with a GPX file for every hike and route',
    inProgress: 'Exporting…',
    failed: 'Couldn’t export',
    trackMissing: 'A track hasn’t been downloaded to this phone yet. Connect and try again.',
    notSaved: 'Check your phone’s storage and try again.',
  },
} as const;
