import type { ShareSheet } from '../../src/platform/share-sheet';
import { getFileName, readBlob } from './browser-file-system';
import type { EventLog } from './event-log';

/** A shared file becomes a browser download. */
export function createBrowserShareSheet(eventLog: EventLog): ShareSheet {
  return {
    shareText: async (text) => eventLog.addEvent('share', text),
    async shareFile({ path }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(await readBlob(path));
      link.download = getFileName(path);
      link.click();
      eventLog.addEvent('share', link.download);
    },
  };
}
