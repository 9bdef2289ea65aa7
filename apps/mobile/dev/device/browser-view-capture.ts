import { toCanvas } from 'html-to-image';
import type { ViewCapture } from '../../src/platform/view-capture';
import { savePhoto } from './browser-photo-picker';

export const browserViewCapture: ViewCapture = {
  // The ref of a react-native-web View is its DOM element.
  captureView: async (view) => savePhoto(await toCanvas(view as unknown as HTMLElement)),
};
