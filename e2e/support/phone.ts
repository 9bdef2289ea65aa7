import type { Page } from '@playwright/test';
import { createInstance } from 'i18next';
import { TIME_ZONE } from './account';

const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const GRANTED_PERMISSIONS = { location: 'granted', notifications: 'granted', camera: 'granted' };

/** One browser profile that runs the app, with the controls of its simulated device. */
class Phone {
  page: Page;
  /** `{ api, sessionToken, user }`, or undefined when the phone started signed out. */
  account;
  /** Translates a key such as `common:retry` into the phone's language. */
  t;
  pendingRequests = new Set();
  uncaughtErrors = [];

  constructor(page, account) {
    this.page = page;
    this.account = account;

    page.on('pageerror', (error) => this.uncaughtErrors.push(error.stack || error.message));
    page.on('request', (request) => {
      if (request.url().includes('/api/')) this.pendingRequests.add(request);
    });
    page.on('requestfinished', (request) => this.pendingRequests.delete(request));
    page.on('requestfailed', (request) => this.pendingRequests.delete(request));
  }

  async launchApp() {
    await this.page.goto('/phone.html');
    const i18nHandle = await this.page
      .waitForFunction(() => window.i18n)
      .catch((cause) => {
        throw new Error(`The app did not start: ${this.uncaughtErrors.join('\n')}`, { cause });
      });
    const i18nOptions = await i18nHandle.evaluate(({ language, options }) => ({
      lng: language,
      resources: options.resources,
      defaultNS: options.defaultNS,
    }));
    this.t = await createInstance().init({ ...i18nOptions, interpolation: { escapeValue: false } });
  }

  /** Ignores covered screens, which stay in the DOM. */
  getText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  async tapButton(name) {
    await this.getButton(name).click();
  }

  async openTab(name) {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Opens a route directly, for tests that are not about the way to it. */
  async openScreen(name, params) {
    await this.page.waitForFunction(() => window.navigationRef?.isReady());
    await this.page.evaluate((route) => window.navigationRef.navigate(...route), [name, params]);
  }

  /** Runs `callback(simulator, argument)` in the page; see apps/mobile/dev/simulator.ts. */
  async runInSimulator(callback, argument) {
    const simulatorHandle = await this.page.waitForFunction(() => window.simulator);
    return simulatorHandle.evaluate(callback, argument);
  }

  async setOnline(isOnline) {
    await this.runInSimulator(({ network }, value) => network.setOnline(value), isOnline);
  }

  async setPermission(name, status) {
    await this.runInSimulator(
      ({ permissionService }, values) => permissionService.setStatus(...values),
      [name, status],
    );
  }

  async setAccuracy(accM) {
    await this.runInSimulator(
      ({ locationProvider }, state) => locationProvider.store.setState(state),
      { accM },
    );
  }

  async setPosition({ lat, lon, altM = null }) {
    await this.runInSimulator(
      ({ locationProvider }, position) => locationProvider.setPosition(position),
      { lat, lon, altM },
    );
  }

  /** Moves this phone's clock only; the server keeps real time. */
  async advanceTime(durationMs) {
    await this.runInSimulator(({ clock }, value) => clock.advanceTime(value), durationMs);
  }

  /** Delivers the fixes of a walk at once, and advances the phone's clock by its duration. */
  async walkPolyline(polyline, { speedMps, fixIntervalSec = 5 } = {}) {
    await this.runInSimulator(
      ({ walkSimulator }, route) => {
        walkSimulator.store.setState({ rate: 1e6 });
        walkSimulator.setRoute(...route);
        return walkSimulator.startWalk();
      },
      [polyline, { speedMps, fixIntervalSec }],
    );
  }

  /** Returns the texts of one event type, such as `notification` or `share`, newest first. */
  listDeviceEvents(type) {
    return this.runInSimulator(({ eventLog }, value) => eventLog.listTexts(value), type);
  }

  /** Kills the app and launches it again, after the writes that it has already started. */
  async relaunchApp() {
    await this.runInSimulator(({ waitForFileOperations }) => waitForFileOperations());
    await this.runInSimulator(({ databases }) => databases.flushWrites());
    await this.page.reload();
    this.pendingRequests.clear();
  }
}

export async function launchPhone(browser, options) {
  const {
    account,
    permissions,
    language = 'en',
    colorScheme,
    viewport = DEFAULT_VIEWPORT,
  } = options;
  const storedValues = {
    'keychain.session': {
      session: account ? { token: account.sessionToken, user: account.user } : null,
    },
    'simulator.fontScale': { state: { fontScale: options.fontScale } },
    'simulator.permissions': { state: { ...(account && GRANTED_PERMISSIONS), ...permissions } },
  };
  const localStorage = Object.entries(storedValues).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));

  const baseURL = process.env.E2E_BASE_URL;
  const context = await browser.newContext({
    baseURL,
    viewport,
    colorScheme,
    deviceScaleFactor: Number(process.env.PIXEL_RATIO ?? 1),
    locale: language,
    timezoneId: TIME_ZONE,
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: baseURL, localStorage }] },
  });
  const phone = new Phone(await context.newPage(), account);
  await phone.launchApp();
  return phone;
}
