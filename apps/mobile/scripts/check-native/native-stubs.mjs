// The globals that React Native's native side installs, with just enough behavior for a signed-in
// phone with no data and no network to render its first screen.
import { randomBytes } from 'node:crypto';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

const USER = {
  id: '00000000-0000-4000-8000-00000000000a',
  email: 'hiker-a@example.com',
  displayName: 'Hiker A',
  lang: 'en',
  units: 'metric',
  timeZone: 'Asia/Seoul',
  isPremium: false,
  premiumUntil: null,
  isRankingVisible: false,
  arTriesUsed: 0,
  createdAt: 0,
};

const CONSTANTS_BY_MODULE = {
  AppState: { initialAppState: 'active' },
  DeviceInfo: { Dimensions: { window: WINDOW, screen: WINDOW } },
  // A build without google-services.json.
  NativeRNFBTurboApp: { NATIVE_FIREBASE_APPS: [], FIREBASE_RAW_JSON: '{}' },
  PlatformConstants: {
    Version: 36,
    osVersion: '26.0',
    reactNativeVersion: { major: 0, minor: 86, patch: 3 },
  },
  ReactNativeFs: { DocumentDirectoryPath: '/documents', CachesDirectoryPath: '/cache' },
  RNCSafeAreaContext: {
    initialWindowMetrics: {
      frame: { x: 0, y: 0, ...WINDOW },
      insets: { top: 24, left: 0, right: 0, bottom: 24 },
    },
  },
};

const METHODS_BY_MODULE = {
  Appearance: { getColorScheme: () => 'light' },
  NativeMicrotasksCxx: { queueMicrotask },
  RNCNetInfo: { getCurrentState: async () => ({ isConnected: false }) },
  RNGetRandomValues: { getRandomBase64: (byteCount) => randomBytes(byteCount).toString('base64') },
  RNKeychainManager: {
    getGenericPasswordForOptions: async ({ service }) =>
      service === 'session' && {
        password: JSON.stringify({ session: { token: 'a', user: USER } }),
      },
  },
  RNLocalize: {
    getLocales: () => [{ languageCode: 'en' }],
    getCountry: () => 'KR',
    getTimeZone: () => USER.timeZone,
    usesMetricSystem: () => true,
  },
  RNPermissions: {
    check: async () => 'granted',
    checkMultiple: async (names) => Object.fromEntries(names.map((name) => [name, 'granted'])),
    checkNotifications: async () => ({ status: 'granted' }),
  },
  WMDatabaseBridge: {
    initialize: async () => ({ code: 'ok' }),
    query: async () => [],
    queryIds: async () => [],
    unsafeQueryRaw: async () => [],
    count: async () => 0,
  },
};

/** Returns `members`, with `createMember()` as the value of every other public property. */
function createStub(members, createMember) {
  const isPublic = (key) => typeof key === 'string' && key !== 'then' && !key.startsWith('_');
  return new Proxy(members, {
    get: (target, key) => (key in target || !isPublic(key) ? target[key] : createMember(key)),
  });
}

/** Returns a JSI object on which any chain of properties and calls succeeds. */
function createHostObject(members = {}) {
  return createStub(members, () => createHostObject(() => createHostObject()));
}

function createNativeModule(name) {
  if (name === 'NativePerformanceCxx') return null;
  // An undefined flag takes its default value.
  if (name === 'NativeReactNativeFeatureFlagsCxx') return createStub({}, () => () => undefined);
  const members = {
    getConstants: () => CONSTANTS_BY_MODULE[name] ?? {},
    ...METHODS_BY_MODULE[name],
  };
  return createStub(members, () => async () => undefined);
}

/** Delayed timers and animation frames never fire, so the process ends when the app is idle. */
const TIMERS = {
  setTimeout: (callback, delayMs) => (delayMs > 0 ? 0 : setTimeout(callback)),
  clearTimeout,
  setInterval: () => 0,
  clearInterval,
  requestAnimationFrame: () => 0,
  cancelAnimationFrame() {},
};

export function createNativeGlobals({ onText, onLog }) {
  return {
    ...TIMERS,
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    HermesInternal: { hasPromise: () => true },
    nativeLoggingHook: onLog,
    nativeModuleProxy: createStub({}, createNativeModule),
    nativeFabricUIManager: createHostObject({
      unstable_getCurrentEventPriority: () => null,
      createNode(_tag, viewName, _rootTag, props) {
        if (viewName === 'RCTRawText') onText(props.text);
        return {};
      },
    }),
    __nativeComponentRegistry__hasComponent: () => true,
    __reanimatedModuleProxy: createHostObject(),
    __workletsModuleProxy: createHostObject({ synchronizableGetDirty: () => false }),
    SkiaApi: createHostObject(),
    SkiaViewApi: createHostObject(),
    NitroModulesProxy: createHostObject({
      version: require('react-native-nitro-modules/package.json').version,
      box: () => ({ unbox: () => ({ isHybridObject: () => false }) }),
      // A phone with no store.
      createHybridObject: () => createHostObject({ initConnection: async () => false }),
    }),
  };
}
