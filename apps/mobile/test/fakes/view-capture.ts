import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ViewCapture } from '../../src/platform/view-capture';
import { createTemporaryDirectory } from '../temporary-directory';

export class FakeViewCapture implements ViewCapture {
  captureCount = 0;
  /** When set, `captureView` rejects with it. */
  error: Error | null = null;

  async captureView() {
    if (this.error) throw this.error;
    this.captureCount += 1;
    const path = join(createTemporaryDirectory(), 'capture.jpg');
    writeFileSync(path, 'jpeg');
    return { path, byteCount: 4, widthPx: 1080, heightPx: 1350 };
  }
}
