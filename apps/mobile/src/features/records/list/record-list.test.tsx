import { screen } from '@testing-library/react-native';
import { renderSignedIn } from '../../../../test/render-app';
import { createTestServices } from '../../../../test/test-services';
import { pressButton } from '../../../../test/user-actions';
import { ExportAllButton } from '../../gpx/ExportAllButton';
import { RecordListEmptyState } from './RecordListEmptyState';

const RECORD = {
  id: '00000000-0000-4000-8000-000000000001',
  title: 'Ridge walk',
  startDate: '2026-10-17',
};

test('limits the empty message to this phone when the first pull fails', async () => {
  await renderSignedIn(<RecordListEmptyState />, createTestServices());

  expect(await screen.findByText('No hikes on this phone')).toBeVisible();
});

test('closes the export dialog on Cancel while the export is stalled', async () => {
  const services = createTestServices();
  await renderSignedIn(<ExportAllButton records={[RECORD]} />, services);
  services.fileSystem.writeBytes = () => new Promise(() => {});
  await pressButton(/More/);
  await pressButton(/Export all/);

  await pressButton('Cancel');

  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});
