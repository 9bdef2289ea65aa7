export const en = {
  location: {
    requestable: {
      title: 'Put yourself on the map',
      message:
        'Your location shows where you are, records your hike and detects summits. Once you start a hike, it’s also used while the screen is off.',
      summary: 'Recording needs your location.',
      action: 'Allow location',
    },
    blocked: {
      title: 'Location is turned off',
      message:
        'Hikes can’t be recorded without your location. Allow it for this app in your phone’s settings. You can still browse mountains and trails.',
      summary: 'Location is turned off, so hikes can’t be recorded.',
      action: 'Open settings',
    },
    approximate: {
      title: 'Turn on precise location',
      message:
        'An approximate location can’t tell which trail you’re on or when you reach a summit. Turn on precise location in your phone’s settings.',
      summary: 'Recording needs precise location.',
      action: 'Open settings',
    },
  },
  notifications: {
    title: 'Know when you reach the top',
    message:
      'Get an alert at the summit or when you leave the route, even with your phone in your pocket.',
    action: 'Allow notifications',
  },
} as const;
