import type { DocumentPicker, PickedDocument } from '../../src/platform/document-picker';

/** Opens the browser's file chooser. Resolves with [] when the user cancels. */
export function chooseFiles(options: { accept?: string; multiple: boolean }): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

function toPickedDocument(file: File): PickedDocument {
  return {
    name: file.name,
    getByteCount: async () => file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

/** Dropping a file on the phone stands for "Open with". */
export const browserDocumentPicker: DocumentPicker = {
  pickDocuments: async () => (await chooseFiles({ multiple: true })).map(toPickedDocument),

  subscribeToOpenedDocuments(listener) {
    function handleDrop(event: DragEvent): void {
      event.preventDefault();
      for (const file of event.dataTransfer?.files ?? []) listener(toPickedDocument(file));
    }

    const controller = new AbortController();
    const { signal } = controller;
    window.addEventListener('dragover', (event) => event.preventDefault(), { signal });
    window.addEventListener('drop', handleDrop, { signal });
    return () => controller.abort();
  },
};
