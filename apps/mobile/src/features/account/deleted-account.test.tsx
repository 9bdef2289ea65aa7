import { requestSignInCodeEndpoint, verifySignInCodeEndpoint } from '@hiking/api/auth';
import { act, screen, waitFor } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { launchRecordPhone, SUMMIT_POINTS } from '../../../test/record-phone';
import { renderApp } from '../../../test/render-app';
import { buildUser, storeSession } from '../../../test/test-session';
import { enterText, pressButton } from '../../../test/user-actions';

/** Renders a phone that has the track of "Local hike" and only the summary of "Remote hike". */
async function renderExpiredPhone({ isDeleted }) {
  const { importTrack, outbox, runtime, services, trackStore } = await launchRecordPhone();
  await importTrack(SUMMIT_POINTS, 'Local hike');
  await trackStore.removeTrack((await importTrack(SUMMIT_POINTS.slice(10), 'Remote hike')).id);
  await outbox.flush();
  runtime.stop();
  await storeSession(services, { isExpired: true, isDeleted });
  const { account } = await renderApp(services);
  await act(() => account.outbox.flush());
  return { ...services, trackStore };
}

test('exports the tracks that are on the phone', async () => {
  const { fileSystem, shareSheet } = await renderExpiredPhone({ isDeleted: true });
  await pressButton(/Account deleted/);

  await pressButton('Export hikes');

  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
  const archive = unzipSync(await fileSystem.readBytes(shareSheet.sharedFiles[0].path));
  expect(Object.keys(archive)).toEqual([expect.stringContaining('Local')]);
});

test('erases the tracks after a confirmation', async () => {
  const { trackStore } = await renderExpiredPhone({ isDeleted: true });
  await pressButton(/Account deleted/);

  await pressButton('Erase from this phone');
  await pressButton('Delete for good');

  await screen.findByText('Your account is deleted');
  await waitFor(async () => expect(await trackStore.listStoredRecordIds()).toEqual(new Set()));
});

test('keeps the hikes accessible when a new sign-in returns another account', async () => {
  const { server } = await renderExpiredPhone({ isDeleted: false });
  const user = buildUser({ id: '00000000-0000-4000-8000-00000000000b' });
  server.setHandler(requestSignInCodeEndpoint, () => ({ resendAfterSec: 30 }));
  server.setHandler(verifySignInCodeEndpoint, () => ({ sessionToken: 'token-b', user }));
  server.isReachable = true;
  await pressButton(/Backup is paused/);
  await pressButton('Send code');

  await enterText('Sign-in code', '123456');

  expect(await screen.findByRole('button', { name: /Account deleted/ })).toBeOnTheScreen();
});
