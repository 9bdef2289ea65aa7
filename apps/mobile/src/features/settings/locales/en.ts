export const en = {
  editName: 'Change name',
  display: 'Display',
  language: 'Language',
  units: { label: 'Units', metric: 'Metric (km)', imperial: 'Imperial (mi)' },
  theme: { label: 'Theme', system: 'Automatic', light: 'Light', dark: 'Dark' },
  privacy: {
    title: 'Sign-in and privacy',
    ranking: 'Show me in rankings',
    rankingDetail: 'Others see your name and totals',
  },
  permissions: {
    title: 'Permissions',
    location: { title: 'Location', purpose: 'Needed to record hikes' },
    notifications: { title: 'Notifications', purpose: 'Summit, route and SOS alerts' },
    camera: { title: 'Camera', purpose: 'Plant scans, AR and photos' },
    status: { granted: 'On', approximate: 'Not precise', requestable: 'Off', blocked: 'Off' },
  },
  about: 'About',
  legal: { terms: 'Terms of use', privacy: 'Privacy policy' },
  credits: {
    title: 'Data credits',
    coverage:
      'Trail and safety coverage varies by country. Check the local weather and official guidance before you hike.',
    sources: {
      openStreetMap: 'Trails, places and maps · ODbL',
      elevation: 'Elevation and relief',
      peaks: 'Mountains of the world · CC0',
      geoNames: 'Peaks and place names · CC BY 4.0',
      korea:
        'Korean mountains and trails, from the Korea Forest Service and the Korea National Park Service',
      japan: 'Japanese summits, from the Geospatial Information Authority of Japan',
      weather: 'Weather forecasts · CC BY 4.0',
      japanLocalities: 'Japanese place names, from Japan Post',
      timeZones: 'Time zones · ODbL',
      countries: 'Borders and country names',
      earthModels: 'Sea level and compass correction',
      icons: 'Icons · ISC License',
      plantModel: 'Plant identification model · Apache 2.0',
      font: 'Typeface · SIL Open Font License 1.1',
    },
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your hikes will be here when you sign in again. Signing in needs a connection.',
    unsentMessage_one:
      '{{count}} item isn’t backed up yet. It stays on this phone only, until you sign in here again.',
    unsentMessage_other:
      '{{count}} items aren’t backed up yet. They stay on this phone only, until you sign in here again.',
    sosTitle: 'Your SOS is still on',
    sosMessage: 'Withdraw it first, so that your crew knows you’re safe.',
    sosAction: 'Go to crew',
    recordingTitle: 'Finish your hike first',
    recordingMessage: 'You can do this once the recording has stopped.',
    recordingAction: 'Go to hike',
  },
} as const;
