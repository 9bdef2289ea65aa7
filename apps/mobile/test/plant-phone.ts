import { randomUUID } from 'node:crypto';
import { ApiError } from '@hiking/api/errors';
import { storePhotoEndpoint } from '@hiking/api/photos';
import {
  deletePlantEndpoint,
  identifyPlantEndpoint,
  listPlantChangesEndpoint,
  savePlantEndpoint,
  updatePlantEndpoint,
} from '@hiking/api/plants';
import { getQuotaStatusEndpoint } from '@hiking/api/quotas';
import { getCurrentBalance, UNUSED_BALANCE } from '@hiking/domain/quota';
import { buildPlantIdentification } from '@hiking/domain/test/plant';
import { createAppRuntime } from '../src/runtime/app-runtime';
import { addCleanup } from './cleanup';
import { FakeApiServer } from './fakes/api-server';
import { createTestServices } from './test-services';
import { storeSession } from './test-session';

export const IDENTIFICATION = buildPlantIdentification('Acer palmatum');

export function setChanges(server, changes = {}) {
  server.setHandler(listPlantChangesEndpoint, () => ({
    plants: [],
    deletedPlantIds: [],
    cursor: 1,
    hasMore: false,
    ...changes,
  }));
}

export function buildServerPlant(id = randomUUID()) {
  return {
    ...IDENTIFICATION,
    id,
    recordId: null,
    createdAt: 1,
    customName: 'From the server',
    note: '',
    photoUrl: '/photo',
  };
}

export function createPlantTestServices() {
  const server = new FakeApiServer();
  setChanges(server);
  server.setHandler(identifyPlantEndpoint, () => IDENTIFICATION);
  server.setHandler(storePhotoEndpoint, () => ({
    id: randomUUID(),
    widthPx: 1,
    heightPx: 1,
    photoUrl: '',
    thumbnailUrl: '',
  }));
  for (const endpoint of [savePlantEndpoint, updatePlantEndpoint, deletePlantEndpoint]) {
    server.setHandler(endpoint, () => undefined);
  }
  return createTestServices({ server, fetch: server.fetch });
}

/** Starts the app's runtime without a screen. */
export async function launchPlantPhone(services = createPlantTestServices()) {
  await storeSession(services);
  const runtime = await createAppRuntime(services);
  addCleanup(runtime.stop);
  const { outbox, plants, quotas } = runtime.accountStore.getState().account;
  const { clock, fileSystem, server } = services;

  const phone = {
    ...plants,
    server,
    listBodies: (endpoint) => server.getRequests(endpoint).map(({ body }) => body),
    refuseScans: (code) =>
      server.setHandler(identifyPlantEndpoint, () => new ApiError(code, 'Refused')),
    waitForPlant: (plantId, predicate) =>
      new Promise((resolve, reject) => {
        const checkPlant = (plant) => {
          if (plant !== null && predicate(plant)) resolve(plant);
        };
        addCleanup(plants.repository.observePlant(plantId)({ next: checkPlant, error: reject }));
      }),
    async startScan({ recordId = null, byteCount = 4 } = {}) {
      const path = `${fileSystem.cacheDirectory}/plant.jpg`;
      await fileSystem.writeText(path, 'JPEG');
      return plants.scanner.startScan({ path, byteCount, widthPx: 1, heightPx: 1 }, recordId);
    },
    scanPlant: async (options = {}) =>
      phone.waitForPlant(await phone.startScan(options), ({ status }) => status !== 'identifying'),
    async addPlant(options = {}) {
      const { id } = await phone.scanPlant(options);
      await plants.repository.saveDraft(id);
      await outbox.flush();
      return id;
    },
    setScanCount(count) {
      const serverTime = clock.getTimeMs();
      const plant = {
        ...getCurrentBalance('plant', UNUSED_BALANCE, serverTime, 'Asia/Seoul'),
        count,
      };
      server.setHandler(getQuotaStatusEndpoint, () => ({
        entitlement: { isPremium: false, premiumUntil: null },
        balances: { plant, preview3d: UNUSED_BALANCE, ar: UNUSED_BALANCE },
        serverTime,
      }));
      return quotas.refreshStatus();
    },
    connect() {
      server.isReachable = true;
      return outbox.resume();
    },
    relaunch() {
      runtime.stop();
      return launchPlantPhone(services);
    },
  };
  await plants.synchronize();
  return phone;
}
