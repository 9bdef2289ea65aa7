import type { Session } from '@hiking/api/auth';
import { ApiError } from '@hiking/api/errors';
import {
  MAX_PASSKEYS_PER_USER,
  type Passkey,
  type PasskeyAssertion,
  type PasskeyCreationOptions,
  type PasskeyRegistration,
  type PasskeyRequestOptions,
} from '@hiking/api/passkeys';
import { MINUTE_MS, type Clock } from '@hiking/domain/time';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import type { Config } from '../../config';
import type { Database } from '../../database/database';
import type { SessionService } from '../auth/session-service';
import { applyCurrentEntitlement } from '../users/entitlement';
import { getUser } from '../users/repository';
import { getRelyingParty } from './relying-party';
import * as repository from './repository';

export const CHALLENGE_TTL_MS = 5 * MINUTE_MS;

/** The COSE ids of ES256 and RS256. */
const ALGORITHM_IDS = [-7, -257];

const AUTHENTICATOR_SELECTION = {
  residentKey: 'required',
  requireResidentKey: true,
  userVerification: 'required',
} as const;

interface PasskeyDependencies {
  config: Config;
  database: Database;
  clock: Clock;
  sessions: SessionService;
}

interface Submission<Credential> {
  challengeId: string;
  credential: Credential;
  deviceName: string;
}

function toWebAuthnResponse<Credential extends { id: string }>(credential: Credential) {
  return {
    ...credential,
    rawId: credential.id,
    type: 'public-key' as const,
    clientExtensionResults: {},
  };
}

function throwPasskeyInvalid(error: Error): never {
  throw new ApiError('passkeyInvalid', error.message);
}

export class PasskeyService {
  private readonly relyingParty: ReturnType<typeof getRelyingParty>;

  constructor(private readonly dependencies: PasskeyDependencies) {
    this.relyingParty = getRelyingParty(dependencies.config);
  }

  listPasskeys(userId: string): Promise<Passkey[]> {
    return repository.listPasskeys(this.dependencies.database, userId);
  }

  async startRegistration(userId: string) {
    const { database } = this.dependencies;
    const { id, name } = this.relyingParty;
    const { email, displayName } = await getUser(database, userId);
    const passkeys = await repository.listPasskeys(database, userId);
    const { challenge, user, pubKeyCredParams } = await generateRegistrationOptions({
      rpID: id,
      rpName: name,
      userID: new TextEncoder().encode(userId),
      userName: email,
      userDisplayName: displayName || email,
      supportedAlgorithmIDs: ALGORITHM_IDS,
    });
    const options: PasskeyCreationOptions = {
      challenge,
      user,
      pubKeyCredParams,
      rp: { id, name },
      excludeCredentials: passkeys.map((passkey) => ({
        type: 'public-key',
        id: passkey.credentialId,
      })),
      authenticatorSelection: AUTHENTICATOR_SELECTION,
    };
    return { challengeId: await this.storeChallenge(challenge, userId), options };
  }

  async registerPasskey(
    userId: string,
    submission: Submission<PasskeyRegistration>,
  ): Promise<void> {
    const { database, clock } = this.dependencies;
    if ((await this.listPasskeys(userId)).length >= MAX_PASSKEYS_PER_USER) {
      throw new ApiError(
        'conflict',
        `The user has MAX_PASSKEYS_PER_USER (${MAX_PASSKEYS_PER_USER})`,
      );
    }
    const { registrationInfo } = await verifyRegistrationResponse({
      ...(await this.consumeChallenge(submission.challengeId, userId)),
      response: toWebAuthnResponse(submission.credential),
      supportedAlgorithmIDs: ALGORITHM_IDS,
    }).catch(throwPasskeyInvalid);
    if (registrationInfo?.credential.id !== submission.credential.id) {
      throw new ApiError('passkeyInvalid', 'The attestation does not certify credential.id');
    }

    const { id, publicKey, counter } = registrationInfo.credential;
    const isInserted = await repository.insertPasskey(database, {
      userId,
      credentialId: id,
      publicKey: Buffer.from(publicKey),
      counter,
      deviceName: submission.deviceName,
      createdAt: clock.getTimeMs(),
    });
    if (!isInserted) throw new ApiError('passkeyInvalid', 'credential.id is already registered');
  }

  async deletePasskey(userId: string, passkeyId: string): Promise<void> {
    if (!(await repository.deletePasskey(this.dependencies.database, userId, passkeyId))) {
      throw new ApiError('notFound', `Passkey ${passkeyId} does not exist`);
    }
  }

  async startSignIn() {
    const rpId = this.relyingParty.id;
    const { challenge } = await generateAuthenticationOptions({ rpID: rpId });
    const options: PasskeyRequestOptions = { challenge, rpId, userVerification: 'required' };
    return { challengeId: await this.storeChallenge(challenge, null), options };
  }

  async signIn({
    challengeId,
    credential,
    deviceName,
  }: Submission<PasskeyAssertion>): Promise<Session> {
    const { database, clock, sessions } = this.dependencies;
    const expectedValues = await this.consumeChallenge(challengeId, null);
    const passkey = await repository.findPasskey(database, credential.id);
    if (passkey === undefined) throw new ApiError('notFound', 'credential.id is not registered');

    const { verified, authenticationInfo } = await verifyAuthenticationResponse({
      ...expectedValues,
      response: toWebAuthnResponse(credential),
      credential: {
        id: credential.id,
        publicKey: new Uint8Array(passkey.publicKey),
        counter: passkey.counter,
      },
    }).catch(throwPasskeyInvalid);
    if (!verified) throw new ApiError('passkeyInvalid', 'The signature does not match the passkey');

    const nowMs = clock.getTimeMs();
    await repository.recordPasskeyUse(database, passkey.id, authenticationInfo.newCounter, nowMs);
    return {
      sessionToken: await sessions.createSession(passkey.userId, deviceName),
      user: applyCurrentEntitlement(await getUser(database, passkey.userId), nowMs),
    };
  }

  deleteExpiredChallenges(): Promise<void> {
    const { database, clock } = this.dependencies;
    return repository.deleteExpiredChallenges(database, clock.getTimeMs());
  }

  private storeChallenge(challenge: string, userId: string | null): Promise<string> {
    const { database, clock } = this.dependencies;
    const expiresAt = clock.getTimeMs() + CHALLENGE_TTL_MS;
    return repository.insertChallenge(database, { userId, challenge, expiresAt });
  }

  /** Returns the values that a response must have signed. A failed attempt also uses the challenge. */
  private async consumeChallenge(challengeId: string, userId: string | null) {
    const { database, clock } = this.dependencies;
    const row = await repository.deleteChallenge(database, challengeId);
    if (row === undefined || row.userId !== userId || row.expiresAt <= clock.getTimeMs()) {
      throw new ApiError('passkeyInvalid', `Challenge ${challengeId} is unknown, used or expired`);
    }
    return {
      expectedChallenge: row.challenge,
      expectedOrigin: this.relyingParty.origins,
      expectedRPID: this.relyingParty.id,
    };
  }
}
