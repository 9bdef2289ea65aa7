import Share from 'react-native-share';
import type { ShareSheet } from '../../platform/share-sheet';
import { toFileUri } from './file-uri';

export const nativeShareSheet: ShareSheet = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  async shareFile({ path, contentType }) {
    await Share.open({ url: toFileUri(path), type: contentType, failOnCancel: false });
  },
};
