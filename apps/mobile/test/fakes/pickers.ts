import type { DocumentPicker, PickedDocument } from '../../src/platform/document-picker';
import type { Photo, PhotoError, PhotoPicker } from '../../src/platform/photo-picker';
import { ListenerSet } from '../../src/platform/subscription';

export function buildPickedDocument(name: string, content: string | Uint8Array): PickedDocument {
  const bytes = new Uint8Array(Buffer.from(content));
  return { name, getByteCount: async () => bytes.length, readBytes: async () => bytes };
}

export class FakeDocumentPicker implements DocumentPicker {
  /** What the user selects; [] cancels. */
  selectedDocuments: PickedDocument[] = [];
  private readonly listeners = new ListenerSet<PickedDocument>();

  async pickDocuments() {
    return this.selectedDocuments;
  }

  subscribeToOpenedDocuments(listener: (openedDocument: PickedDocument) => void) {
    return this.listeners.add(listener);
  }

  emitOpenedDocument(openedDocument: PickedDocument) {
    this.listeners.emit(openedDocument);
  }
}

export class FakePhotoPicker implements PhotoPicker {
  /** What the user selects or takes; [] cancels. */
  selectedPhotos: Photo[] = [];
  /** When set, both methods reject with it. */
  error: PhotoError | null = null;

  async pickPhotos({ maxCount }: { maxCount: number }) {
    if (this.error) throw this.error;
    return this.selectedPhotos.slice(0, maxCount);
  }

  async takePhoto() {
    const [photo = null] = await this.pickPhotos({ maxCount: 1 });
    return photo;
  }
}
