export const en = {
  distanceLeft: 'To go',
  climbLeft: 'Climb left',
  arrival: 'Arrival',
  progress: 'Route progress',
  waitingForPosition: 'Waiting for your position',
  approaching: 'The route is {{distance}} away',
  arrived: 'You’ve reached the end of the route',
  offRoute: {
    title: 'You’ve left the route',
    notification: 'Check the map to find your way back.',
    distance: 'Off route by {{distance}}',
  },
  lateArrival: {
    title: 'You may arrive after sunset',
    notification: 'At your pace you’ll arrive at {{time}}. Sunset is at {{sunset}}.',
    summary: 'Arriving after sunset ({{sunset}})',
  },
  lateReturn: {
    title: 'You may not be down before sunset',
    notification:
      'At your pace, going to the top and back takes until {{time}}. Sunset is at {{sunset}}.',
    summary: 'Back down at {{time}}, after sunset',
  },
  returnTime: 'Back down at {{time}}',
  backToStart: { title: 'Back to start', description: 'Follow your own track to where you began.' },
  stopFollowing: 'Stop following',
} as const;
