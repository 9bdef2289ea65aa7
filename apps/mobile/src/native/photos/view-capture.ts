import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../../platform/view-capture';
import { toFilePath, toFileUri } from '../files/file-uri';
import { convertToJpeg } from './jpeg';

export const nativeViewCapture: ViewCapture = {
  async captureView(view) {
    // The width and height options only resample the result, so they add no detail.
    const location = await captureRef(view, { format: 'jpg', quality: 1 });
    // iOS returns a path and Android a URI. Neither reports the size of the image.
    return convertToJpeg(toFileUri(toFilePath(location)), {});
  },
};
