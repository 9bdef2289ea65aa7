import * as fs from '@dr.pogodin/react-native-fs';
import { Skia } from '@shopify/react-native-skia';
import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { captureRef } from 'react-native-view-shot';
import sharp from 'sharp';
import { FakePermissionService } from '../../../test/fakes';
import { NativeCameraView } from './NativeCameraView';
import { createNativePhotoPicker } from './photo-picker';
import { nativeViewCapture } from './view-capture';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-camera-kit', () => ({ Camera: 'Camera', CameraType: { Back: 'back' } }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const JPEG_ASSET = {
  uri: 'file:///tmp/a%20b.jpg',
  type: 'image/jpg',
  fileSize: 900,
  width: 40,
  height: 30,
};

let permissionService, picker;

beforeEach(() => {
  jest.clearAllMocks();
  permissionService = new FakePermissionService();
  picker = createNativePhotoPicker(permissionService);
});

function createImage() {
  return sharp({ create: { width: 40, height: 20, channels: 3, background: 'green' } });
}

async function setSourceImage(image) {
  const data = Skia.Data.fromBytes(new Uint8Array(await image.toBuffer()));
  jest.spyOn(Skia.Data, 'fromURI').mockResolvedValue(data);
}

function readWrittenImageMetadata() {
  return sharp(Buffer.from(fs.writeFile.mock.calls[0][1], 'base64')).metadata();
}

describe('photo picker', () => {
  test('passes the count and size limits', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    await picker.pickPhotos({ maxCount: 5, maxDimensionPx: 1024 });

    expect(launchImageLibrary.mock.calls[0][0]).toMatchObject({
      mediaType: 'photo',
      selectionLimit: 5,
      maxWidth: 1024,
      maxHeight: 1024,
      quality: 0.9,
    });
  });

  test('returns at most maxCount photos', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [JPEG_ASSET, JPEG_ASSET] });

    expect(await picker.pickPhotos({ maxCount: 1 })).toEqual([
      { path: '/tmp/a b.jpg', byteCount: 900, widthPx: 40, heightPx: 30 },
    ]);
  });

  test('converts a PNG to a downscaled JPEG', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ ...JPEG_ASSET, type: 'image/png' }] });
    await setSourceImage(createImage().png());

    await picker.pickPhotos({ maxCount: 1, maxDimensionPx: 10 });

    expect(await readWrittenImageMetadata()).toMatchObject({
      format: 'jpeg',
      width: 10,
      height: 5,
    });
  });

  test('maps an image that cannot be decoded to unreadable', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ ...JPEG_ASSET, type: 'image/png' }] });
    await setSourceImage({ toBuffer: async () => Buffer.from('not an image') });

    await expect(picker.pickPhotos({ maxCount: 1 })).rejects.toMatchObject({ code: 'unreadable' });
  });

  test('returns null when the user cancels the camera', async () => {
    launchCamera.mockResolvedValue({ didCancel: true });

    expect(await picker.takePhoto()).toBeNull();
  });

  test('does not open the camera without the permission', async () => {
    permissionService.setStatus('camera', 'blocked');

    await expect(picker.takePhoto()).rejects.toMatchObject({ code: 'permissionDenied' });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  test.each([
    ['camera_unavailable', 'cameraUnavailable'],
    ['permission', 'permissionDenied'],
    ['others', 'unreadable'],
  ])('maps error %s to %s', async (errorCode, expectedCode) => {
    launchCamera.mockResolvedValue({ errorCode });

    await expect(picker.takePhoto()).rejects.toMatchObject({ code: expectedCode });
  });
});

describe('camera view', () => {
  function renderCamera(capture, onError?) {
    const ref = createRef();
    render(<NativeCameraView ref={ref} isZoomEnabled={false} onError={onError} />, {
      createNodeMock: () => ({ capture }),
    });
    return ref.current;
  }

  test('fills its parent with the back camera at a fixed zoom', () => {
    renderCamera();

    expect(screen.UNSAFE_getByType('Camera').props).toMatchObject({
      cameraType: 'back',
      resizeMode: 'cover',
      zoomMode: 'off',
    });
  });

  test('applies the EXIF orientation of a capture', async () => {
    await setSourceImage(createImage().withMetadata({ orientation: 6 }).jpeg());
    const camera = renderCamera(async () => ({
      uri: 'file:///tmp/a.jpg',
      width: 390,
      height: 844,
    }));

    expect(await camera.capturePhoto()).toMatchObject({ widthPx: 20, heightPx: 40 });
  });

  test('reports a camera that fails to start', () => {
    const onError = jest.fn();
    renderCamera(jest.fn(), onError);

    screen.UNSAFE_getByType('Camera').props.onError({ nativeEvent: { errorMessage: 'In use' } });

    expect(onError).toHaveBeenCalledWith();
  });

  test('maps a failed capture to cameraUnavailable', async () => {
    const camera = renderCamera(() => Promise.reject(new Error('E_CAPTURE_FAILED')));

    await expect(camera.capturePhoto()).rejects.toMatchObject({ code: 'cameraUnavailable' });
  });
});

test.each(['/tmp/a b.jpg', 'file:///tmp/a%20b.jpg'])(
  'a view capture at %s is read as a URI',
  async (location) => {
    await setSourceImage(createImage().jpeg());
    captureRef.mockResolvedValue(location);

    const photo = await nativeViewCapture.captureView({});

    expect(Skia.Data.fromURI).toHaveBeenCalledWith('file:///tmp/a%20b.jpg');
    expect(photo).toMatchObject({ widthPx: 40, heightPx: 20 });
  },
);
