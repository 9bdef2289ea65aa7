import 'reflect-metadata';
import { generateKeyPairSync, KeyObject, randomInt, randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { APP_ID, PREMIUM_PRODUCT_ID } from '@hiking/api/purchases';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import Fastify from 'fastify';
import jwt from 'jsonwebtoken';

const APP_STORE_APP_ID = 1234;
const ACCESS_TOKEN = 'local-access-token';
const SIGNING_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const APPLE_LEAF_OID = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = Uint8Array.of(5, 0);

const exportPem = ({ privateKey }) => privateKey.export({ type: 'pkcs8', format: 'pem' });

async function createCertificate(subject, issuer?, oid?) {
  const keys = await crypto.subtle.generateKey(SIGNING_ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    signingAlgorithm: SIGNING_ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    extensions: [
      new BasicConstraintsExtension(oid !== APPLE_LEAF_OID),
      ...(oid ? [new Extension(oid, false, ASN1_NULL)] : []),
    ],
  });
  return { keys, certificate };
}

/** Returns a new root certificate, and a function that signs a JWS under it as the App Store does. */
export async function createCertificateChain() {
  const root = await createCertificate('CN=Test root');
  const intermediate = await createCertificate(
    'CN=Test intermediate',
    root,
    APPLE_INTERMEDIATE_OID,
  );
  const leaf = await createCertificate('CN=Test leaf', intermediate, APPLE_LEAF_OID);
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    rootCertificate: Buffer.from(root.certificate.rawData),
    signPayload: (payload) =>
      jwt.sign(payload, KeyObject.from(leaf.keys.privateKey), {
        algorithm: 'ES256',
        header: { x5c },
      }),
  };
}

function registerAppStore(app, chain, apiKeyPair) {
  const subscriptions = new Map();
  const signReceipt = ({ status, renewal, ...transaction }, { signPayload } = chain) =>
    signPayload(transaction);

  app.get('/:environment/inApps/v1/subscriptions/:id', async ({ headers, params }, reply) => {
    const bearerToken = headers.authorization.replace('Bearer ', '');
    jwt.verify(bearerToken, apiKeyPair.publicKey, {
      audience: 'appstoreconnect-v1',
      issuer: 'issuer-a',
    });
    const subscription = subscriptions.get(params.id);
    if (subscription?.environment !== params.environment) return reply.code(404).send();
    const { environment, originalTransactionId, renewal, status } = subscription;
    const signedTransactionInfo = signReceipt(subscription);
    const signedRenewalInfo = chain.signPayload({ environment, ...renewal });
    const lastTransactions = [
      { originalTransactionId, status, signedTransactionInfo, signedRenewalInfo },
    ];
    return { data: [{ lastTransactions }] };
  });

  return {
    signReceipt,
    /** Returns the stored object, so a change to it changes the store's state. */
    addSubscription(fields) {
      const subscription = {
        originalTransactionId: String(randomInt(2 ** 47)),
        bundleId: APP_ID,
        productId: PREMIUM_PRODUCT_ID,
        environment: 'Production',
        status: 1,
        renewal: { autoRenewStatus: 1 },
        ...fields,
      };
      subscriptions.set(subscription.originalTransactionId, subscription);
      return subscription;
    },
    buildNotification(subscription, { signPayload } = chain) {
      const { bundleId, environment } = subscription;
      const signedTransactionInfo = signReceipt(subscription);
      const data = { appAppleId: APP_STORE_APP_ID, bundleId, environment, signedTransactionInfo };
      return { signedPayload: signPayload({ data }) };
    },
  };
}

function registerGooglePlay(app) {
  const subscriptions = new Map();
  const basePath = `/androidpublisher/v3/applications/${APP_ID}/purchases`;
  const options = {
    async preHandler({ headers }, reply) {
      if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) return reply.code(401).send();
    },
  };

  app.post('/token', async () => ({ access_token: ACCESS_TOKEN, expires_in: 3600 }));
  app.get(
    `${basePath}/subscriptionsv2/tokens/:token`,
    options,
    async ({ params }, reply) => subscriptions.get(params.token) ?? reply.code(400).send(),
  );
  app.post(
    `${basePath}/subscriptions/${PREMIUM_PRODUCT_ID}/tokens/:call`,
    options,
    async ({ params }) => {
      const [, token] = /^(.+):acknowledge$/.exec(params.call);
      subscriptions.get(token).acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      return {};
    },
  );

  return {
    /** Returns the stored object, so a change to it changes the store's state. */
    addSubscription({ accountId, expiresAt, productId = PREMIUM_PRODUCT_ID, state = 'ACTIVE' }) {
      const expiryTime = new Date(expiresAt).toISOString();
      const subscription = {
        purchaseToken: `token.${randomUUID()}`,
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        externalAccountIdentifiers: accountId && { obfuscatedExternalAccountId: accountId },
        lineItems: [{ productId, expiryTime, autoRenewingPlan: { autoRenewEnabled: true } }],
      };
      subscriptions.set(subscription.purchaseToken, subscription);
      return subscription;
    },
    buildNotification(event) {
      const data = Buffer.from(JSON.stringify({ packageName: APP_ID, ...event })).toString(
        'base64',
      );
      return { message: { data } };
    },
  };
}

/** Starts stand-ins for both stores' server APIs. `environment` points the real gateways at them. */
export async function startLocalStores() {
  const directory = await mkdtemp(join(tmpdir(), 'hiking-stores-'));
  const chain = await createCertificateChain();
  const apiKeyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const app = Fastify({ forceCloseConnections: true });
  const failingMethods = new Set();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));
  app.addHook('onRequest', async ({ method }, reply) => {
    if (failingMethods.delete(method)) return reply.code(503).send();
  });
  const appStore = registerAppStore(app, chain, apiKeyPair);
  const googlePlay = registerGooglePlay(app);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  async function createFile(content) {
    const filePath = join(directory, randomUUID());
    await writeFile(filePath, content);
    return filePath;
  }

  const serviceAccount = {
    project_id: 'project-a',
    client_email: 'play@example.com',
    private_key: exportPem(generateKeyPairSync('rsa', { modulusLength: 2048 })),
    token_uri: `${url}/token`,
  };

  return {
    appStore,
    googlePlay,
    failNextRequest: (method) => failingMethods.add(method),
    environment: {
      APP_STORE_URL: `${url}/Production`,
      APP_STORE_SANDBOX_URL: `${url}/Sandbox`,
      APP_STORE_APP_ID: String(APP_STORE_APP_ID),
      APP_STORE_ISSUER_ID: 'issuer-a',
      APP_STORE_KEY_ID: 'key-a',
      APP_STORE_KEY_FILE: await createFile(exportPem(apiKeyPair)),
      APPLE_ROOT_CERTIFICATE_FILE: await createFile(chain.rootCertificate),
      GOOGLE_PLAY_URL: url,
      GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: await createFile(JSON.stringify(serviceAccount)),
      GOOGLE_PLAY_NOTIFICATION_SECRET: randomUUID(),
    },
    close: () => Promise.all([app.close(), rm(directory, { recursive: true })]),
  };
}
