import * as fs from '@dr.pogodin/react-native-fs';
import { types } from '@react-native-documents/picker';
import { Linking, NativeModules } from 'react-native';
import {
  createNativeModuleMock,
  resetNativeEnvironment,
  setPlatform,
} from '../../../test/native-environment';
import { NativeDocumentPicker } from './document-picker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readFile: jest.fn(async () => 'AP8Q'),
  stat: jest.fn(async () => ({ size: 3 })),
}));

const pickerModule = createNativeModuleMock('pick');
NativeModules.RNDocumentPicker = pickerModule;

beforeEach(resetNativeEnvironment);

test('offers several files of any type', async () => {
  pickerModule.pick.mockResolvedValue([]);

  await new NativeDocumentPicker().pickDocuments();

  expect(pickerModule.pick.mock.calls[0][0]).toMatchObject({
    mode: 'import',
    allowMultiSelection: true,
    type: [types.allFiles],
  });
});

test('reports the size of a picked file without reading it', async () => {
  pickerModule.pick.mockResolvedValue([{ uri: 'content://files/1', name: 'a.gpx', size: 12e6 }]);

  const [pickedDocument] = await new NativeDocumentPicker().pickDocuments();

  expect(await pickedDocument.getByteCount()).toBe(12e6);
  expect(fs.readFile).not.toHaveBeenCalled();
});

test('reads a percent-encoded file URI', async () => {
  pickerModule.pick.mockResolvedValue([
    { uri: 'file:///tmp/%EC%82%B0%201.gpx', name: '산 1.gpx', size: 3 },
  ]);

  const [pickedDocument] = await new NativeDocumentPicker().pickDocuments();

  expect(await pickedDocument.readBytes()).toEqual(Uint8Array.of(0, 255, 16));
  expect(fs.readFile).toHaveBeenCalledWith('/tmp/산 1.gpx', 'base64');
});

test('measures a copy when the provider reports no size', async () => {
  pickerModule.pick.mockResolvedValue([{ uri: 'content://files/1', name: 'a.gpx', size: null }]);

  const [pickedDocument] = await new NativeDocumentPicker().pickDocuments();

  expect(await pickedDocument.getByteCount()).toBe(3);
  expect(fs.copyFile).toHaveBeenCalledWith('content://files/1', fs.stat.mock.calls[0][0]);
});

test('maps cancellation to an empty list', async () => {
  pickerModule.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await new NativeDocumentPicker().pickDocuments()).toEqual([]);
});

test('rejects for any other error', async () => {
  pickerModule.pick.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await expect(new NativeDocumentPicker().pickDocuments()).rejects.toEqual({
    code: 'UNABLE_TO_OPEN_FILE_TYPE',
  });
});

test.each([
  ['content://files/primary%3ADownload%2Fridge.gpx', ['ridge.gpx']],
  ['hikingmapgps://crew', []],
])('two subscriptions after a launch with %s receive %j', async (launchUrl, expectedNames) => {
  Linking.getInitialURL.mockResolvedValue(launchUrl);
  const picker = new NativeDocumentPicker();
  const names = [];

  picker.subscribeToOpenedDocuments(({ name }) => names.push(name));
  picker.subscribeToOpenedDocuments(({ name }) => names.push(name));
  await Linking.getInitialURL();

  expect(names).toEqual(expectedNames);
});

test('moves a file that iOS opened out of the inbox', async () => {
  setPlatform('ios');
  Linking.getInitialURL.mockResolvedValue('file:///documents/Inbox/ridge.gpx');
  const openedDocument = await new Promise((resolve) =>
    new NativeDocumentPicker().subscribeToOpenedDocuments(resolve),
  );

  await openedDocument.readBytes();

  expect(fs.moveFile.mock.calls[0][0]).toBe('/documents/Inbox/ridge.gpx');
});
