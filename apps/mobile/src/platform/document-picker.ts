import type { Unsubscribe } from './subscription';

export interface PickedDocument {
  name: string;
  /** Returns the size without reading the content into memory. */
  getByteCount(): Promise<number>;
  readBytes(): Promise<Uint8Array>;
}

export interface DocumentPicker {
  /** Resolves with [] when the user cancels. */
  pickDocuments(): Promise<PickedDocument[]>;
  /** Reports each file that another app opens with this one, including the launch file. */
  subscribeToOpenedDocuments(listener: (openedDocument: PickedDocument) => void): Unsubscribe;
}
