import { Linking, Platform } from 'react-native';
import type { ExternalApps } from '../platform/external-apps';

export const nativeExternalApps: ExternalApps = {
  async openWebPage(url) {
    if (!/^https?:\/\//i.test(url)) throw new Error(`url ${url} is not an HTTP(S) URL`);
    await Linking.openURL(url);
  },
  async openDirections({ lat, lon }, label) {
    const position = `${lat.toFixed(6)},${lon.toFixed(6)}`;
    // Parentheses delimit the label of a geo: URI, and encodeURIComponent leaves them as they are.
    const encodedLabel = encodeURIComponent(label.replace(/[()]/g, ''));
    await Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${position}`
        : `geo:${position}?q=${position}(${encodedLabel})`,
    );
  },
  async openDialer(phoneNumber) {
    await Linking.openURL(`tel:${toDialString(phoneNumber)}`);
  },
  async openSms({ phoneNumber = '', body }) {
    const separator = Platform.OS === 'ios' ? '&' : '?';
    await Linking.openURL(
      `sms:${toDialString(phoneNumber)}${separator}body=${encodeURIComponent(body)}`,
    );
  },
};

function toDialString(phoneNumber: string): string {
  return phoneNumber.replace(/[^\d+]/g, '');
}
