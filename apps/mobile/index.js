import { createElement } from 'react';
import { AppRegistry, Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './src/App';
import { createNativeServices } from './src/native/native-services';

// Android can destroy the activity, and with it the React tree, while a recording continues.
const services = createNativeServices({
  serverUrl: process.env.APP_SERVER_URL,
  loadCatalogBundle: () => require('./src/generated/catalog-bundle.json'),
  loadLocalityTable: async () => require('./src/generated/localities.json'),
  // Metro folds the condition, which keeps the grid out of the iOS bundle.
  loadGeoidGrid: () => (Platform.OS === 'android' ? require('./src/generated/geoid.json') : []),
});

function Root() {
  return createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { services }),
  );
}

AppRegistry.registerComponent('HikingMapGps', () => Root);
