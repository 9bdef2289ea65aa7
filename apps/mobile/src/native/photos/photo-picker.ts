import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ErrorCode,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import type { PermissionService } from '../../platform/permission-service';
import {
  PhotoError,
  type Photo,
  type PhotoErrorCode,
  type PhotoOptions,
  type PhotoPicker,
} from '../../platform/photo-picker';
import { toFilePath } from '../files/file-uri';
import { convertToJpeg, JPEG_QUALITY } from './jpeg';

const PHOTO_ERROR_CODES: Record<ErrorCode, PhotoErrorCode> = {
  camera_unavailable: 'cameraUnavailable',
  permission: 'permissionDenied',
  others: 'unreadable',
};

/** iOS reports the nonstandard `image/jpg`. */
const JPEG_CONTENT_TYPES = ['image/jpeg', 'image/jpg'];

export function createNativePhotoPicker(permissionService: PermissionService): PhotoPicker {
  return {
    async pickPhotos({ maxCount, ...options }) {
      const response = await launchImageLibrary({
        ...toPickerOptions(options),
        selectionLimit: maxCount,
      });
      const photos: Photo[] = [];
      // Android's fallback picker ignores selectionLimit. Sequential conversion bounds the memory.
      for (const asset of getAssets(response).slice(0, maxCount)) {
        photos.push(await toPhoto(asset, options));
      }
      return photos;
    },
    async takePhoto(options = {}) {
      // Without the permission, iOS presents a black viewfinder and reports no error.
      const status = await permissionService.requestPermission('camera');
      if (status !== 'granted')
        throw new PhotoError('permissionDenied', `The camera permission is ${status}`);
      const [asset] = getAssets(
        await launchCamera({ ...toPickerOptions(options), presentationStyle: 'fullScreen' }),
      );
      return asset ? toPhoto(asset, options) : null;
    },
  };
}

function toPickerOptions({ maxDimensionPx = 0 }: PhotoOptions): OptionsCommon {
  return {
    mediaType: 'photo',
    maxWidth: maxDimensionPx,
    maxHeight: maxDimensionPx,
    // At quality 1, iOS would return HEIC data labeled as JPEG.
    quality: JPEG_QUALITY,
    assetRepresentationMode: 'compatible',
  };
}

function getAssets({ assets = [], errorCode, errorMessage }: ImagePickerResponse): Asset[] {
  if (errorCode)
    throw new PhotoError(PHOTO_ERROR_CODES[errorCode], errorMessage ?? `Picker error ${errorCode}`);
  return assets;
}

async function toPhoto(asset: Asset, options: PhotoOptions): Promise<Photo> {
  const { uri, type = '', fileSize, width, height } = asset;
  if (!uri) throw new PhotoError('unreadable', 'The picked asset has no uri');
  if (!JPEG_CONTENT_TYPES.includes(type) || !fileSize || !width || !height)
    return convertToJpeg(uri, options);
  return { path: toFilePath(uri), byteCount: fileSize, widthPx: width, heightPx: height };
}
