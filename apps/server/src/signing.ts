import { createHmac, createSecretKey, type KeyObject } from 'node:crypto';
import { SECOND_MS, type Clock } from '@hiking/domain/time';
import jwt from 'jsonwebtoken';

export type VerificationOptions = Pick<jwt.VerifyOptions, 'ignoreExpiration'>;

export interface TokenSigner<Claims> {
  signToken(claims: Claims, expiresAt: number): string;
  /** Returns null for a token that is malformed, expired or signed for another purpose. */
  verifyToken(token: string, options?: VerificationOptions): Claims | null;
}

/** Derives an independent key from SECRET_KEY for each `purpose`. */
export function deriveKey(secretKey: string, purpose: string): KeyObject {
  return createSecretKey(createHmac('sha256', secretKey).update(purpose).digest());
}

export function createTokenSigner<Claims extends object>(
  secretKey: string,
  purpose: string,
  clock: Clock,
): TokenSigner<Claims> {
  const key = deriveKey(secretKey, purpose);
  const toSeconds = (timeMs: number) => Math.floor(timeMs / SECOND_MS);

  return {
    signToken(claims, expiresAt) {
      return jwt.sign({ ...claims, exp: toSeconds(expiresAt) }, key, { noTimestamp: true });
    },

    verifyToken(token, options) {
      try {
        const clockTimestamp = toSeconds(clock.getTimeMs());
        return jwt.verify(token, key, {
          ...options,
          algorithms: ['HS256'],
          clockTimestamp,
        }) as Claims;
      } catch {
        return null;
      }
    },
  };
}
