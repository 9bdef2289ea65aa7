import { NetworkError } from '@hiking/api/errors';
import { renderRouteReliefEndpoint } from '@hiking/api/terrain';
import { offsetPosition } from '@hiking/domain/geo';
import { act, screen } from '@testing-library/react-native';
import { FakeApiServer } from '../../../test/fakes/api-server';
import { renderSignedIn } from '../../../test/render-app';
import { createTestServices } from '../../../test/test-services';
import { getMountainReliefFile } from '../map/map-storage';
import { RETRY_DELAYS_MS } from '../map/use-stored-image';
import { MountainReliefImage, RouteReliefImage } from './ReliefImage';

const SUMMIT = { lat: 35.5, lon: 125.5 };
const MOUNTAIN = { id: 'sample', ...SUMMIT };
const RUNS = [{ style: 'planned', positions: [offsetPosition(SUMMIT, -500, -500), SUMMIT] }];

const storeFile = (services, { path }) => services.fileSystem.writeBytes(path, Uint8Array.of(1));
const findImage = () => screen.findByTestId('relief-image', { includeHiddenElements: true });

afterEach(() => jest.useRealTimers());

test('a stored card image replaces a hero image that cannot be downloaded', async () => {
  const services = createTestServices();
  const file = getMountainReliefFile(services, 'sample', { size: 'card', season: 'autumn' });
  await storeFile(services, file);

  await renderSignedIn(
    <MountainReliefImage mountain={MOUNTAIN} size="hero" season="autumn" />,
    services,
  );

  expect((await findImage()).props.source.uri).toContain(file.path);
});

test('a stored image of another season is shown while offline', async () => {
  const services = createTestServices();
  const file = getMountainReliefFile(services, 'sample', { size: 'card', season: 'summer' });
  await storeFile(services, file);
  services.networkMonitor.setOnline(false);

  await renderSignedIn(
    <MountainReliefImage mountain={MOUNTAIN} size="card" season="winter" />,
    services,
  );

  expect((await findImage()).props.source.uri).toContain(file.path);
});

test('a winter image that the first release stored is shown when the download fails', async () => {
  const services = createTestServices();
  const path = `${services.fileSystem.documentDirectory}/maps/relief/sample/card-winter.jpg`;
  await storeFile(services, { path });

  await renderSignedIn(
    <MountainReliefImage mountain={MOUNTAIN} size="card" season="winter" />,
    services,
  );

  expect((await findImage()).props.source.uri).toContain(path);
});

test('a failed download is repeated without a reconnection', async () => {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['setImmediate', 'nextTick'] });
  const services = createTestServices();
  const firstRequest = new Promise((resolve) => {
    services.fileSystem.downloadFile = async () => {
      resolve();
      throw new NetworkError('The request timed out');
    };
  });
  await renderSignedIn(<MountainReliefImage mountain={MOUNTAIN} size="card" />, services);
  await act(() => firstRequest);
  services.fileSystem.downloadFile = (_url, path) => storeFile(services, { path });

  await act(() => jest.advanceTimersByTimeAsync(RETRY_DELAYS_MS[0]));

  expect(await findImage()).toBeOnTheScreen();
});

test('a route image is stored on the phone', async () => {
  const server = new FakeApiServer();
  server.setHandler(renderRouteReliefEndpoint, () => ({ jpegBase64: btoa('image') }));
  const services = createTestServices({ fetch: server.fetch });

  await renderSignedIn(<RouteReliefImage recordId="record" runs={RUNS} startedAt={0} />, services);

  const path = (await findImage()).props.source.uri.replace('file://', '');
  expect(await services.fileSystem.readText(path)).toBe('image');
});
