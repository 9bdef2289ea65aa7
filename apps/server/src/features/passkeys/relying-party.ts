import { APP_ID } from '@hiking/api/purchases';
import type { Config } from '../../config';

function toAndroidOrigin(fingerprint: string): string {
  const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${hash.toString('base64url')}`;
}

/** iOS reports the origin `https://<id>`, and Android the hash of the app's signing certificate. */
export function getRelyingParty({ publicUrl, androidCertificateFingerprints }: Config) {
  const { hostname, origin } = new URL(publicUrl);
  return {
    id: hostname,
    name: 'Hiking Map GPS',
    origins: [
      origin,
      `https://${hostname}`,
      ...androidCertificateFingerprints.map(toAndroidOrigin),
    ],
  };
}

export function buildAssetLinks({ androidCertificateFingerprints }: Config) {
  return [
    {
      relation: [
        'delegate_permission/common.get_login_creds',
        'delegate_permission/common.handle_all_urls',
      ],
      target: {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: androidCertificateFingerprints,
      },
    },
  ];
}

export function buildAppleAppSiteAssociation({ appleTeamId }: Config) {
  return {
    webcredentials: { apps: appleTeamId === undefined ? [] : [`${appleTeamId}.${APP_ID}`] },
  };
}
