import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const USER_PRESENT_FLAG = 0x01;
const USER_VERIFIED_FLAG = 0x04;
const ATTESTED_DATA_FLAG = 0x40;

const hashBytes = (bytes) => createHash('sha256').update(bytes).digest();
const toBase64Url = (bytes) => Buffer.from(bytes).toString('base64url');

/** One ES256 passkey whose signature counter stays 0, as on a phone. */
export class SoftwareAuthenticator {
  isUserVerified = true;
  credentialId = randomBytes(16);
  keyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  constructor(public origin = 'https://hiking.example.com') {}

  createPasskey({ challenge, rp }) {
    const { x, y } = this.keyPair.publicKey.export({ format: 'jwk' });
    const coseKey = new Map([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x, 'base64url')],
      [-3, Buffer.from(y, 'base64url')],
    ]);
    const aaguid = Buffer.alloc(16);
    const authData = Buffer.concat([
      this.buildAuthenticatorData(rp.id, ATTESTED_DATA_FLAG),
      aaguid,
      Buffer.of(0, this.credentialId.length),
      this.credentialId,
      isoCBOR.encode(coseKey),
    ]);
    const attestation = new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData }));
    return this.toCredential({
      clientDataJSON: this.buildClientData('webauthn.create', challenge),
      attestationObject: isoCBOR.encode(attestation),
    });
  }

  signChallenge({ challenge, rpId }) {
    const clientDataJSON = this.buildClientData('webauthn.get', challenge);
    const authenticatorData = this.buildAuthenticatorData(rpId);
    const signedBytes = Buffer.concat([authenticatorData, hashBytes(clientDataJSON)]);
    const signature = sign('sha256', signedBytes, this.keyPair.privateKey);
    return this.toCredential({ clientDataJSON, authenticatorData, signature });
  }

  buildClientData(type, challenge) {
    return JSON.stringify({ type, challenge, origin: this.origin });
  }

  buildAuthenticatorData(rpId, extraFlags = 0) {
    const flags = USER_PRESENT_FLAG | (this.isUserVerified ? USER_VERIFIED_FLAG : 0) | extraFlags;
    return Buffer.concat([hashBytes(rpId), Buffer.of(flags), Buffer.alloc(4)]);
  }

  toCredential(fields) {
    const entries = Object.entries(fields).map(([name, bytes]) => [name, toBase64Url(bytes)]);
    return { id: toBase64Url(this.credentialId), response: Object.fromEntries(entries) };
  }
}
