import { renderRouteReliefEndpoint } from '@hiking/api/terrain';
import { computeDistanceM } from '@hiking/domain/geo';
import { buildTrackPoints } from '@hiking/domain/test/track-builder';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { buildGpxFile, createRecordTestServices } from '../../../test/record-phone';
import { renderApp } from '../../../test/render-app';
import { storeSession } from '../../../test/test-session';
import { pressButton } from '../../../test/user-actions';
import { navigationRef } from '../../navigation/navigation-ref';
import { galleryPhotosTable } from '../gallery/tables';
import { selectSharedTrack } from './shared-hike';

const POINTS = buildTrackPoints([{ durationSec: 1200, speedMps: 1, climbM: 200 }], {
  intervalSec: 20,
});
const PREVIEW_LAYOUT = { nativeEvent: { layout: { width: 358, height: 450 } } };

async function openShareScreen() {
  const services = createRecordTestServices();
  services.server.isReachable = true;
  services.server.setHandler(renderRouteReliefEndpoint, () => ({ jpegBase64: 'anBlZw==' }));
  await storeSession(services);
  const { account } = await renderApp(services);
  const { gpxImporter } = account.records;
  await act(async () => gpxImporter.importFiles([await buildGpxFile(POINTS)]));
  const [{ record }] = gpxImporter.store.getState().results;
  await act(async () => navigationRef.navigate('ShareRecord', { recordId: record.id }));
  await fireEventAsync(
    await screen.findByLabelText('Preview of your card'),
    'layout',
    PREVIEW_LAYOUT,
  );
  return { ...services, database: account.database, record };
}

async function finishImageLoad() {
  await fireEventAsync(await screen.findByTestId('capture-image'), 'loadEnd');
}

test('the relief request has no position within 200 m of either end', async () => {
  const { server } = await openShareScreen();
  await finishImageLoad();

  const [{ body }] = server.getRequests(renderRouteReliefEndpoint);
  const distancesM = body.runs
    .flatMap((run) => run.positions)
    .flatMap((position) =>
      [POINTS[0], POINTS.at(-1)].map((end) => computeDistanceM(position, end)),
    );
  expect(distancesM).not.toEqual([]);
  expect(Math.min(...distancesM)).toBeGreaterThanOrEqual(200);
});

test('a card is captured only after its image has loaded', async () => {
  const { shareSheet, viewCapture } = await openShareScreen();
  await screen.findByTestId('capture-image');

  await pressButton('Share card');
  await screen.findByRole('button', { name: 'Share card', busy: true });
  await act(() => new Promise(requestAnimationFrame));
  expect(viewCapture.captureCount).toBe(0);

  await finishImageLoad();
  await screen.findByRole('button', { name: 'Share card', busy: false });
  expect(shareSheet.sharedFiles[0].path).toMatch(/2026-10-17 Ridge walk\.jpg$/);
});

test('a failed capture is shown', async () => {
  const { viewCapture } = await openShareScreen();
  viewCapture.error = new Error('ENOSPC');
  await finishImageLoad();

  await pressButton('Share card');

  expect(await screen.findByText(/Couldn’t create the image/)).toBeOnTheScreen();
});

test('saving and then sharing a proof photo keeps one copy with the record', async () => {
  const { database, photoPicker, record, shareSheet, viewCapture } = await openShareScreen();
  photoPicker.selectedPhotos = [await viewCapture.captureView()];
  await fireEventAsync.press(screen.getByLabelText('Proof photo'));
  await pressButton('Add a photo');
  await pressButton(/library/i);
  await fireEventAsync(
    await screen.findByLabelText('Preview of your proof photo'),
    'layout',
    PREVIEW_LAYOUT,
  );
  await finishImageLoad();

  await pressButton('Save');
  await screen.findByText('Saved with this hike.');
  await fireEventAsync.press(
    await screen.findByRole('button', { name: 'Share photo', busy: false }),
  );

  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
  expect(await database.fetchRows(galleryPhotosTable)).toMatchObject([{ recordId: record.id }]);
});

describe('selectSharedTrack', () => {
  test('omits a part in a vehicle even when the ends are shown', () => {
    const walkedRun = { style: 'medium', positions: POINTS.slice(10) };
    const runs = [{ style: 'excluded', positions: POINTS.slice(0, 11) }, walkedRun];

    expect(selectSharedTrack({ runs, profile: [] }, false).runs).toEqual([walkedRun]);
  });

  test('trims the first and last 200 m of the elevation profile', () => {
    const profile = [0, 199, 200, 800, 801, 1000].map((distanceM) => ({ distanceM }));

    expect(selectSharedTrack({ runs: [], profile }, true).profile).toEqual([
      { distanceM: 200 },
      { distanceM: 800 },
    ]);
  });
});
