export const en = {
  occluded: 'Behind terrain',
  peakList: 'Peaks around you',
  compassPoints: { n: 'N', ne: 'NE', e: 'E', se: 'SE', s: 'S', sw: 'SW', w: 'W', nw: 'NW' },
  hint: {
    action: 'Compass help',
    message: 'Drag the names to line them up, or wave your phone in a figure 8.',
  },
  alignment: { message: 'Aligned by hand', reset: 'Reset' },
  status: {
    starting: { title: 'Getting ready', message: 'Hold your phone up to the skyline.' },
    noFix: { title: 'Finding your position', message: 'This is quickest under open sky.' },
    locationOff: {
      title: 'Location is switched off',
      message: 'Turn it on in your phone’s settings to see peak names.',
    },
    noCatalog: {
      title: 'No mountains on this phone yet',
      message: 'Connect once to download them. After that, this works offline.',
    },
    noPeaks: {
      title: 'No peaks nearby',
      message: 'We don’t know any peak within {{distance}} of here.',
    },
    noCompass: {
      title: 'No compass found',
      message:
        'Names can’t follow the camera on this phone. Open the list to see each peak’s direction.',
    },
  },
  permissions: {
    openSettings: 'Open settings',
    camera: {
      title: 'Name the peaks in front of you',
      message:
        'Allow the camera, then point it at the skyline to see each peak’s name, height and distance.',
      allow: 'Allow camera',
    },
    location: {
      title: 'Precise location is needed',
      message: 'Where you stand decides which peaks you can see, and where they appear.',
      allow: 'Allow location',
    },
  },
  cameraFailed: {
    title: 'Can’t open the camera',
    message: 'Close any other app that’s using it, then try again.',
  },
  limit: { message: 'With Premium, you can name peaks on every hike.', action: 'See Premium' },
  photo: {
    title: 'AR photo',
    saved: 'Saved to your AR photos',
    capture: 'Take a photo',
    share: 'Share photo',
    failed: 'Couldn’t take the photo. Please try again.',
  },
} as const;
