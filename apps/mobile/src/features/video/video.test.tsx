import { downloadContentEndpoint } from '@hiking/api/media';
import { getVideoEndpoint, requestVideoEndpoint } from '@hiking/api/videos';
import { act, screen, waitFor } from '@testing-library/react-native';
import { FakeApiServer } from '../../../test/fakes/api-server';
import { renderSignedIn } from '../../../test/render-app';
import { createTestServices } from '../../../test/test-services';
import { pressButton } from '../../../test/user-actions';
import { VideoPane } from '../sharing/VideoPane';
import { createVideoStore } from './video-store';
import { VideoCard } from './VideoCard';
import { VideoPlayer } from './VideoPlayer';

const RECORD = { id: '00000000-0000-4000-8000-000000000001', startDate: '2026-10-17' };
const READY_VIDEO = {
  videoState: 'ready',
  videoId: '00000000-0000-4000-8000-000000000002',
  videoUrl: '/api/media-content?token=video',
  posterUrl: '/api/media-content?token=poster',
  isOutdated: false,
};

async function renderWithVideo(initialVideo, element = <VideoCard record={RECORD} />) {
  let video = initialVideo;
  const server = new FakeApiServer();
  server.setHandler(getVideoEndpoint, () => video);
  server.setHandler(requestVideoEndpoint, () => (video = { videoState: 'queued' }));
  server.setHandler(downloadContentEndpoint, ({ url }) => url.searchParams.get('token'));
  const services = createTestServices({
    fetch: (url, init) => server.fetch(url, { method: 'GET', headers: {}, ...init }),
  });
  return { server, services, ...(await renderSignedIn(element, services)) };
}

test.each([
  ['Make video', { videoState: 'none' }],
  ['Try again', { videoState: 'failed', failure: 'renderError' }],
  ['Update', { ...READY_VIDEO, isOutdated: true }],
])('"%s" queues the video', async (buttonName, video) => {
  await renderWithVideo(video);

  await pressButton(buttonName);

  expect(await screen.findByText(/Your video is being made/)).toBeVisible();
});

test('warns below the player that the video is outdated', async () => {
  await renderWithVideo({ ...READY_VIDEO, isOutdated: true }, <VideoPane record={RECORD} />);

  await screen.findByTestId('video');

  expect(screen.getByText(/This video is out of date/)).toBeVisible();
});

test('offers no retry for a hike that is too short', async () => {
  await renderWithVideo({ videoState: 'failed', failure: 'trackTooShort' });

  await screen.findByText(/Too short for a video/);

  expect(screen.queryByRole('button')).toBeNull();
});

test('shares the downloaded MP4', async () => {
  const { services } = await renderWithVideo(READY_VIDEO);

  await pressButton('Share video');

  await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
  expect(await services.fileSystem.readText(services.shareSheet.sharedFiles[0].path)).toBe(
    '"video"',
  );
});

test('keeps a downloaded video available offline', async () => {
  const { server, services, account } = await renderWithVideo(READY_VIDEO, <></>);
  const store = createVideoStore(services, account, RECORD);
  const path = await store.loadFile((await store.loadState()).videoId);

  server.isReachable = false;

  expect(await store.loadFile((await store.loadState()).videoId)).toBe(path);
});

test('downloads the video again after a playback error', async () => {
  const { server } = await renderWithVideo(
    READY_VIDEO,
    <VideoPlayer record={RECORD} video={READY_VIDEO} />,
  );
  const player = await screen.findByTestId('video');
  await act(async () => player.props.onError());

  await pressButton('Try again');

  await screen.findByTestId('video');
  const requests = server.getRequests(downloadContentEndpoint);
  expect(requests.filter(({ url }) => url.search === '?token=video')).toHaveLength(2);
});

test('pauses the video on a tap', async () => {
  await renderWithVideo(READY_VIDEO, <VideoPlayer record={RECORD} video={READY_VIDEO} />);

  await pressButton('Pause the video');

  expect(screen.getByTestId('video').props.isPaused).toBe(true);
});
