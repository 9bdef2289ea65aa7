export const en = {
  exportGpx: 'Export GPX',
  directions: 'Directions to the trailhead',
  openMountain: 'About {{name}}',
  noElevation:
    'There’s no elevation data for this trail, so the climb is unknown. Allow more time than shown.',
  returnLeg: 'The figures are one way. There and back takes about {{duration}} without breaks.',
  alongTheWay: 'Along the way',
  fromStart: '{{distance}} from the start',
  sources: {
    routed:
      'This route was calculated from mapped paths. Follow the signs on site, and check for closures.',
    relation:
      'This route comes from OpenStreetMap. Follow the signs on site, and check for closures.',
    course:
      'This route comes from public data and may include unofficial or closed paths. Follow the signs on site.',
  },
} as const;
