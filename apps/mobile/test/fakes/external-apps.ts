import type { LatLon } from '@hiking/domain/geo';
import type { ExternalApps } from '../../src/platform/external-apps';
import type { ShareSheet } from '../../src/platform/share-sheet';

export class FakeExternalApps implements ExternalApps {
  readonly openedUrls: string[] = [];
  readonly openedDirections: { destination: LatLon; label: string }[] = [];
  readonly dialedNumbers: string[] = [];
  readonly smsDrafts: { phoneNumber?: string; body: string }[] = [];

  async openWebPage(url: string) {
    this.openedUrls.push(url);
  }

  async openDirections(destination: LatLon, label: string) {
    this.openedDirections.push({ destination, label });
  }

  async openDialer(phoneNumber: string) {
    this.dialedNumbers.push(phoneNumber);
  }

  async openSms(message: { phoneNumber?: string; body: string }) {
    this.smsDrafts.push(message);
  }
}

export class FakeShareSheet implements ShareSheet {
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: { path: string; contentType: string }[] = [];

  async shareText(text: string) {
    this.sharedTexts.push(text);
  }

  async shareFile(file: { path: string; contentType: string }) {
    this.sharedFiles.push(file);
  }
}
