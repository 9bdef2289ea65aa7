import {
  deletePasskeyEndpoint,
  listPasskeysEndpoint,
  registerPasskeyEndpoint,
  signInWithPasskeyEndpoint,
  startPasskeyRegistrationEndpoint,
  startPasskeySignInEndpoint,
} from '@hiking/api/passkeys';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../../config';
import { registerEndpoint } from '../../http/register-endpoint';
import { buildAppleAppSiteAssociation, buildAssetLinks } from './relying-party';
import type { PasskeyService } from './service';

// Each challenge is a database row that a client without a session can create.
const MAX_SIGN_IN_CHALLENGES_PER_MINUTE = 60;

export function registerPasskeyRoutes(
  app: FastifyInstance,
  passkeys: PasskeyService,
  config: Config,
): void {
  registerEndpoint(app, listPasskeysEndpoint, async ({ userId }) => ({
    passkeys: await passkeys.listPasskeys(userId),
  }));

  registerEndpoint(app, startPasskeyRegistrationEndpoint, ({ userId }) =>
    passkeys.startRegistration(userId),
  );

  registerEndpoint(app, registerPasskeyEndpoint, ({ userId, body }) =>
    passkeys.registerPasskey(userId, body),
  );

  registerEndpoint(app, deletePasskeyEndpoint, ({ userId, params }) =>
    passkeys.deletePasskey(userId, params.passkeyId),
  );

  registerEndpoint(app, startPasskeySignInEndpoint, () => passkeys.startSignIn(), {
    config: { rateLimit: { max: MAX_SIGN_IN_CHALLENGES_PER_MINUTE } },
  });

  registerEndpoint(app, signInWithPasskeyEndpoint, ({ body }) => passkeys.signIn(body));

  const options = { config: { isPublic: true } };
  app.get('/.well-known/assetlinks.json', options, async () => buildAssetLinks(config));
  app.get('/.well-known/apple-app-site-association', options, async () =>
    buildAppleAppSiteAssociation(config),
  );
}
