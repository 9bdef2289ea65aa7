import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import { Linking, Platform } from 'react-native';
import type { DocumentPicker, PickedDocument } from '../../platform/document-picker';
import type { Unsubscribe } from '../../platform/subscription';
import { createTemporaryPath, getFileByteCount, nativeFileSystem } from './file-system';
import { toFilePath } from './file-uri';

const DOCUMENT_URI_PATTERN = /^(content|file):\/\//;

export class NativeDocumentPicker implements DocumentPicker {
  private reportedLaunchUrl: string | null = null;

  async pickDocuments(): Promise<PickedDocument[]> {
    try {
      // No type filter: Android providers disagree on the MIME type of a GPX file.
      const files = await pick({ mode: 'import', allowMultiSelection: true });
      return files.map(({ uri, name, size }) => {
        if (name === null || size === null) return createCopiedDocument(uri, name);
        return {
          name,
          getByteCount: async () => size,
          readBytes: () => nativeFileSystem.readBytes(toFilePath(uri)),
        };
      });
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
      throw error;
    }
  }

  subscribeToOpenedDocuments(listener: (openedDocument: PickedDocument) => void): Unsubscribe {
    let isSubscribed = true;
    const reportUrl = (url: string) => {
      if (DOCUMENT_URI_PATTERN.test(url)) listener(createCopiedDocument(url, null));
    };
    const subscription = Linking.addEventListener('url', ({ url }) => reportUrl(url));
    void Linking.getInitialURL().then((url) => {
      // Every call returns the launch URL, so a later subscriber would import the file again.
      if (!isSubscribed || !url || url === this.reportedLaunchUrl) return;
      this.reportedLaunchUrl = url;
      reportUrl(url);
    });
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  }
}

/** The size of a `content:` URI is unknown until it is copied to a file. */
function createCopiedDocument(uri: string, name: string | null): PickedDocument {
  let pathPromise: Promise<string> | undefined;
  const getPath = () => {
    pathPromise ??= transferToCache(toFilePath(uri));
    return pathPromise;
  };
  return {
    name: name ?? decodeURIComponent(uri.replace(/\?.*/, '')).replace(/.*[/:]/, ''),
    getByteCount: async () => getFileByteCount(await getPath()),
    readBytes: async () => nativeFileSystem.readBytes(await getPath()),
  };
}

async function transferToCache(sourcePath: string): Promise<string> {
  const path = createTemporaryPath('document');
  // iOS passes the app's own copy in Documents/Inbox, which nothing else would remove.
  if (Platform.OS === 'ios') await nativeFileSystem.moveFile(sourcePath, path);
  else await nativeFileSystem.copyFile(sourcePath, path);
  return path;
}
