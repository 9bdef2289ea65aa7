import type { HostInstance } from 'react-native';
import type { Photo } from './photo-picker';

export interface ViewCapture {
  /**
   * Draws `view` into a temporary JPEG without metadata. Its size is the view's layout size in
   * device pixels, whatever the transforms of its ancestors. `view` must set `collapsable={false}`.
   */
  captureView(view: HostInstance): Promise<Photo>;
}
