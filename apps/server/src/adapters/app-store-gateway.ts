import { readFileSync } from 'node:fs';
import {
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
} from '@apple/app-store-server-library';
import { ApiError } from '@hiking/api/errors';
import { APP_ID, PREMIUM_PRODUCT_ID } from '@hiking/api/purchases';
import jwt from 'jsonwebtoken';
import * as v from 'valibot';
import type { Config } from '../config';
import type {
  StoreGateway,
  StoreNotification,
  StoreSubscription,
} from '../features/purchases/store-gateway';
import { UsageError } from '../usage-error';

const REQUEST_TIMEOUT_MS = 10_000;

const notificationSchema = v.object({ signedPayload: v.string() });

const subscriptionStatusSchema = v.object({
  originalTransactionId: v.string(),
  status: v.number(),
  signedTransactionInfo: v.string(),
  signedRenewalInfo: v.string(),
});

const statusResponseSchema = v.object({
  data: v.array(v.object({ lastTransactions: v.array(subscriptionStatusSchema) })),
});

interface StoreEnvironment {
  name: Environment;
  baseUrl: string;
  verifier: SignedDataVerifier;
}

async function decodeSubscription(
  verifier: SignedDataVerifier,
  {
    status,
    signedTransactionInfo,
    signedRenewalInfo,
  }: v.InferOutput<typeof subscriptionStatusSchema>,
): Promise<StoreSubscription | null> {
  const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
  const renewal = await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
  if (transaction.productId !== PREMIUM_PRODUCT_ID) return null;

  const entitledUntilByStatus: Record<number, number | undefined> = {
    [Status.ACTIVE]: transaction.expiresDate,
    [Status.BILLING_GRACE_PERIOD]: renewal.gracePeriodExpiresDate,
  };
  return {
    accountId: transaction.appAccountToken ?? null,
    entitledUntil: entitledUntilByStatus[status] ?? null,
    isAutoRenewing: renewal.autoRenewStatus === AutoRenewStatus.ON,
    isTestPurchase: transaction.environment !== Environment.PRODUCTION,
  };
}

/** A purchase id is `<environment>:<originalTransactionId>`. */
class AppStoreGateway implements StoreGateway {
  constructor(
    private readonly environments: StoreEnvironment[],
    private readonly createBearerToken: () => string,
  ) {}

  readReceipt(receipt: string): Promise<string> {
    return this.verifyInAnyEnvironment(async ({ name, verifier }) => {
      const { originalTransactionId } = await verifier.verifyAndDecodeTransaction(receipt);
      return `${name}:${originalTransactionId}`;
    });
  }

  async readNotification({ body }: StoreNotification): Promise<string | null> {
    if (!v.is(notificationSchema, body)) {
      throw new ApiError('invalidRequest', 'body.signedPayload must be a string');
    }
    const { data } = await this.verifyInAnyEnvironment(({ verifier }) =>
      verifier.verifyAndDecodeNotification(body.signedPayload),
    );
    return data?.signedTransactionInfo ? this.readReceipt(data.signedTransactionInfo) : null;
  }

  // The library's own API client has no timeout and no configurable address.
  async fetchSubscription(purchaseId: string): Promise<StoreSubscription | null> {
    const [environmentName, transactionId] = purchaseId.split(':');
    const environment = this.environments.find(({ name }) => name === environmentName);
    if (environment === undefined) return null;

    const response = await fetch(
      `${environment.baseUrl}/inApps/v1/subscriptions/${transactionId}`,
      {
        headers: { authorization: `Bearer ${this.createBearerToken()}` },
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      },
    );
    // Apple signed this transaction id, so even a 404 is a temporary failure.
    if (!response.ok) throw new Error(`The App Store returned status ${response.status}`);

    const status = v
      .parse(statusResponseSchema, await response.json())
      .data.flatMap((group) => group.lastTransactions)
      .find(({ originalTransactionId }) => originalTransactionId === transactionId);
    return status ? decodeSubscription(environment.verifier, status) : null;
  }

  private verifyInAnyEnvironment<Result>(
    verify: (environment: StoreEnvironment) => Promise<Result>,
  ): Promise<Result> {
    return Promise.any(this.environments.map(verify)).catch(() => {
      throw new ApiError('purchaseInvalid', `The App Store did not sign this data for ${APP_ID}`);
    });
  }
}

/** Returns undefined when APP_STORE_KEY_FILE is not set. */
export function createAppStoreGateway(config: Config): StoreGateway | undefined {
  const { appStoreKeyFile, appStoreKeyId, appStoreIssuerId, appStoreAppId } = config;
  if (appStoreKeyFile === undefined) return undefined;
  if (!appStoreKeyId || !appStoreIssuerId || !appStoreAppId || !config.appleRootCertificateFile) {
    throw new UsageError(
      'APP_STORE_KEY_FILE requires APP_STORE_KEY_ID, APP_STORE_ISSUER_ID, APP_STORE_APP_ID and APPLE_ROOT_CERTIFICATE_FILE',
    );
  }
  const signingKey = readFileSync(appStoreKeyFile);
  const rootCertificates = [readFileSync(config.appleRootCertificateFile)];
  // Every state is read from Apple over TLS, so certificate revocation checks would add nothing.
  const enableOnlineChecks = false;

  // App Review buys in the sandbox. The library verifies no signature in its other environments.
  const environments = [
    { name: Environment.PRODUCTION, baseUrl: config.appStoreUrl },
    { name: Environment.SANDBOX, baseUrl: config.appStoreSandboxUrl },
  ].map(({ name, baseUrl }) => ({
    name,
    baseUrl,
    verifier: new SignedDataVerifier(
      rootCertificates,
      enableOnlineChecks,
      name,
      APP_ID,
      appStoreAppId,
    ),
  }));

  return new AppStoreGateway(environments, () =>
    jwt.sign({ bid: APP_ID }, signingKey, {
      algorithm: 'ES256',
      keyid: appStoreKeyId,
      issuer: appStoreIssuerId,
      audience: 'appstoreconnect-v1',
      expiresIn: '5m',
    }),
  );
}
