import { createElement } from 'react';
import { AppRegistry, Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './src/App';
import { createNativeServices } from './src/native/native-services';

export function createPhoneServices() {
  return createNativeServices({
    serverUrl: process.env.APP_SERVER_URL,
    loadCatalogBundle: () => require('./src/generated/catalog-bundle.json'),
    loadLocalityTable: async () => require('./src/generated/localities.json'),
    // Metro folds these conditions, which keeps Firebase and the grid out of the iOS bundle.
    pushService:
      Platform.OS === 'android'
        ? require('./src/native/push/fcm-push-service').createFcmPushService()
        : require('./src/native/push/apns-push-service').createApnsPushService(),
    loadGeoidGrid: () => (Platform.OS === 'android' ? require('./src/generated/geoid.json') : []),
  });
}

/** `services` outlive the React tree, which Android can destroy while a recording continues. */
export function registerApp(services) {
  function Root() {
    return createElement(
      SafeAreaProvider,
      { initialMetrics: initialWindowMetrics },
      createElement(App, { services }),
    );
  }

  AppRegistry.registerComponent('HikingMapGps', () => Root);
}
