import { NativeModules } from 'react-native';
import { createNativeModuleMock, resetNativeEnvironment } from '../../../test/native-environment';
import { nativeShareSheet } from './share-sheet';

const shareModule = { ...createNativeModuleMock('open', 'isBase64File'), getConstants: () => ({}) };
NativeModules.RNShare = shareModule;

beforeEach(resetNativeEnvironment);

test('shares a file by its encoded URI', async () => {
  shareModule.open.mockResolvedValue({ success: true });

  await nativeShareSheet.shareFile({
    path: '/cache/Hike #1.gpx',
    contentType: 'application/gpx+xml',
  });

  expect(shareModule.open.mock.calls[0][0]).toMatchObject({
    url: 'file:///cache/Hike%20%231.gpx',
    type: 'application/gpx+xml',
  });
});

test('resolves when the user cancels', async () => {
  shareModule.open.mockResolvedValue({ success: false });

  await expect(nativeShareSheet.shareText('PIN 123456')).resolves.toBeUndefined();
});
