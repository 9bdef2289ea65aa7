import { createHash, timingSafeEqual } from 'node:crypto';
import { ApiError } from '@hiking/api/errors';
import { APP_ID, PREMIUM_PRODUCT_ID } from '@hiking/api/purchases';
import * as v from 'valibot';
import type { Config } from '../config';
import type {
  StoreGateway,
  StoreNotification,
  StoreSubscription,
} from '../features/purchases/store-gateway';
import { loadGoogleServiceAccount, type GoogleServiceAccount } from './google-service-account';

const PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const REQUEST_TIMEOUT_MS = 10_000;

/** The token is malformed, unknown, or expired more than 60 days ago. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

// A canceled subscription does not renew, but runs until its expiryTime.
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

// The token becomes a path segment.
const purchaseTokenSchema = v.pipe(v.string(), v.regex(/^[\w-][\w.-]{0,1999}$/));

const subscriptionSchema = v.object({
  subscriptionState: v.string(),
  acknowledgementState: v.optional(v.string()),
  testPurchase: v.nullish(v.object({})),
  externalAccountIdentifiers: v.optional(
    v.object({ obfuscatedExternalAccountId: v.optional(v.string()) }),
  ),
  lineItems: v.array(
    v.object({
      productId: v.string(),
      expiryTime: v.optional(v.string()),
      autoRenewingPlan: v.optional(v.object({ autoRenewEnabled: v.optional(v.boolean()) })),
    }),
  ),
});

const purchaseEventSchema = v.optional(v.object({ purchaseToken: purchaseTokenSchema }));

/** A Pub/Sub push message whose data is a real-time developer notification. */
const pushMessageSchema = v.object({
  message: v.object({
    data: v.pipe(
      v.string(),
      v.transform((base64) => Buffer.from(base64, 'base64').toString()),
      v.parseJson(),
      v.object({
        subscriptionNotification: purchaseEventSchema,
        voidedPurchaseNotification: purchaseEventSchema,
      }),
    ),
  }),
});

function isMatchingSecret(secret: string, expectedSecret: string): boolean {
  const hashText = (text: string) => createHash('sha256').update(text).digest();
  return timingSafeEqual(hashText(secret), hashText(expectedSecret));
}

/** A purchase id is the purchase token. */
class GooglePlayGateway implements StoreGateway {
  constructor(
    private readonly config: Config,
    private readonly serviceAccount: GoogleServiceAccount,
  ) {}

  async readReceipt(receipt: string): Promise<string> {
    if (v.is(purchaseTokenSchema, receipt)) return receipt;
    throw new ApiError('purchaseInvalid', 'receipt is not a Play purchase token');
  }

  async readNotification({ body, secret = '' }: StoreNotification): Promise<string | null> {
    const expectedSecret = this.config.googlePlayNotificationSecret;
    if (expectedSecret === undefined || !isMatchingSecret(secret, expectedSecret)) {
      throw new ApiError('forbidden', 'query.secret is not GOOGLE_PLAY_NOTIFICATION_SECRET');
    }
    const result = v.safeParse(pushMessageSchema, body);
    if (!result.success) throw new ApiError('invalidRequest', 'body is not a Play notification');
    const { subscriptionNotification, voidedPurchaseNotification } = result.output.message.data;
    return (subscriptionNotification ?? voidedPurchaseNotification)?.purchaseToken ?? null;
  }

  async fetchSubscription(token: string): Promise<StoreSubscription | null> {
    const response = await this.sendRequest('GET', `subscriptionsv2/tokens/${token}`);
    if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) return null;
    if (!response.ok) throw new Error(`subscriptionsv2.get returned status ${response.status}`);

    const subscription = v.parse(subscriptionSchema, await response.json());
    const item = subscription.lineItems.find(({ productId }) => productId === PREMIUM_PRODUCT_ID);
    if (item === undefined) return null;

    const isEntitled = ENTITLED_STATES.includes(subscription.subscriptionState);
    const needsAcknowledgement =
      isEntitled && subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    return {
      accountId: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
      entitledUntil: isEntitled && item.expiryTime ? Date.parse(item.expiryTime) : null,
      isAutoRenewing: item.autoRenewingPlan?.autoRenewEnabled ?? false,
      isTestPurchase: Boolean(subscription.testPurchase),
      acknowledgePurchase: needsAcknowledgement ? () => this.acknowledgePurchase(token) : undefined,
    };
  }

  private async acknowledgePurchase(token: string): Promise<void> {
    const path = `subscriptions/${PREMIUM_PRODUCT_ID}/tokens/${token}:acknowledge`;
    const { ok, status } = await this.sendRequest('POST', path);
    if (!ok) throw new Error(`subscriptions.acknowledge returned status ${status}`);
  }

  private async sendRequest(method: 'GET' | 'POST', path: string): Promise<Response> {
    const baseUrl = `${this.config.googlePlayUrl}/androidpublisher/v3/applications/${APP_ID}`;
    return fetch(`${baseUrl}/purchases/${path}`, {
      method,
      headers: { authorization: `Bearer ${await this.serviceAccount.getAccessToken()}` },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
  }
}

/** Returns undefined when GOOGLE_PLAY_SERVICE_ACCOUNT_FILE is not set. */
export function createGooglePlayGateway(config: Config): StoreGateway | undefined {
  const keyFilePath = config.googlePlayServiceAccountFile;
  if (keyFilePath === undefined) return undefined;
  return new GooglePlayGateway(config, loadGoogleServiceAccount(keyFilePath, PUBLISHER_SCOPE));
}
