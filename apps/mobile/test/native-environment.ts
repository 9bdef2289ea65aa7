import { AppState, Platform, type AppStateStatus } from 'react-native';

export function setPlatform(os: 'android' | 'ios'): void {
  Object.assign(Platform, { OS: os });
}

/** Also calls the listeners that were added since the last `jest.clearAllMocks()`. */
export function setAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
}

export function resetNativeEnvironment(): void {
  jest.clearAllMocks();
  setPlatform('android');
  setAppState('active');
}

/** Returns a native module whose methods are mock functions. */
export function createNativeModuleMock(...methodNames: string[]) {
  const names = ['addListener', 'removeListeners', ...methodNames];
  return Object.fromEntries(names.map((name) => [name, jest.fn()]));
}
