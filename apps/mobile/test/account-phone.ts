import { createAppRuntime } from '../src/runtime/app-runtime';
import { addCleanup } from './cleanup';
import { FakeApiServer } from './fakes/api-server';
import { createTestServices } from './test-services';
import { storeSession } from './test-session';

/** The runtime of a signed-in phone with a fake server, and no screen. */
export class AccountPhone {
  server = new FakeApiServer();
  services = createTestServices({ fetch: this.server.fetch });
  runtime;

  get account() {
    return this.runtime.accountStore.getState().account;
  }

  get session() {
    return this.runtime.session.store.getState().session;
  }

  async signIn(sessionOverrides = {}) {
    await storeSession(this.services, sessionOverrides);
    await this.launchApp();
  }

  async launchApp() {
    this.runtime?.stop();
    this.runtime = await createAppRuntime(this.services);
    addCleanup(this.runtime.stop);
    await this.account?.outbox.flush();
  }

  setOnline(isOnline) {
    this.server.isReachable = isOnline;
    this.services.networkMonitor.setOnline(isOnline);
  }
}
