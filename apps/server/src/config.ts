import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import * as v from 'valibot';
import { UsageError } from './usage-error';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/hiking';
const MIN_SECRET_KEY_LENGTH = 32;

export type Environment = Record<string, string | undefined>;

const directorySchema = v.pipe(
  v.string(),
  v.transform((path) => resolve(path)),
);
const fileSchema = v.pipe(
  v.string(),
  v.check((path) => existsSync(path), 'must be the path of an existing file'),
);
const positiveIntegerSchema = createIntegerSchema(1, Number.MAX_SAFE_INTEGER);
const secretSchema = v.pipe(
  v.string(),
  v.minLength(MIN_SECRET_KEY_LENGTH, `must have at least ${MIN_SECRET_KEY_LENGTH} characters`),
);
const fingerprintListSchema = v.pipe(
  v.string(),
  v.transform((text): string[] => text.toUpperCase().match(/[^\s,]+/g) ?? []),
  v.everyItem(
    (fingerprint) => /^([\dA-F]{2}:){31}[\dA-F]{2}$/.test(fingerprint),
    'must be SHA-256 fingerprints (AB:CD:...), separated by commas',
  ),
);
export const httpUrlSchema = createUrlSchema(/^https?:\/\//, 'must be an http(s):// URL');
const databaseUrlSchema = createUrlSchema(/^postgres(ql)?:\/\//, 'must be a postgres:// URL');

function createUrlSchema(pattern: RegExp, message: string) {
  return v.pipe(v.string(), v.url(message), v.regex(pattern, message));
}

function createIntegerSchema(minValue: number, maxValue: number) {
  return v.pipe(
    v.string(),
    v.digits('must be an integer'),
    v.toNumber(),
    v.minValue(minValue, `must be at least ${minValue}`),
    v.maxValue(maxValue, `must be at most ${maxValue}`),
  );
}

function createOptionSchema<const Options extends string[]>(options: Options) {
  return v.picklist(options, `must be one of ${options.join(', ')}`);
}

// Each key is read from the environment variable of the same name in upper snake case.
const baseConfigSchema = v.object({
  databaseUrl: v.optional(databaseUrlSchema, DEFAULT_DATABASE_URL),
  dataDirectory: v.optional(directorySchema, 'data'),
  storageDirectory: v.optional(directorySchema, 'storage'),
  plantModelFile: v.optional(v.string()),
  plantLabelsFile: v.optional(v.string()),
});

const configSchema = v.object({
  ...baseConfigSchema.entries,

  // Required
  databaseUrl: databaseUrlSchema,
  publicUrl: httpUrlSchema,
  secretKey: secretSchema,
  smtpUrl: createUrlSchema(/^smtps?:\/\//, 'must be an smtp(s):// URL'),
  mailFrom: v.string(),

  // Process and limits
  host: v.optional(v.string(), '127.0.0.1'),
  port: v.optional(createIntegerSchema(0, 65_535), '3000'),
  trustProxy: v.optional(v.string()),
  logLevel: v.optional(createOptionSchema(['silent', 'error', 'warn', 'info', 'debug']), 'info'),
  databasePoolSize: v.optional(positiveIntegerSchema, '10'),
  maxRequestsPerMinute: v.optional(positiveIntegerSchema, '1200'),
  maxAddressAttemptsPerHour: v.optional(positiveIntegerSchema, '200'),

  // Weather
  metNorwayUrl: v.optional(
    httpUrlSchema,
    'https://api.met.no/weatherapi/locationforecast/2.0/complete',
  ),

  // Videos
  videoRendering: v.optional(createOptionSchema(['on', 'off']), 'on'),
  videoFrameRate: v.optional(createIntegerSchema(1, 60), '30'),
  ffmpegPath: v.optional(v.string(), 'ffmpeg'),

  // App identity, for passkeys and APNs
  androidCertificateFingerprints: v.optional(fingerprintListSchema, ''),
  appleTeamId: v.optional(v.string()),

  // Push notifications
  fcmServiceAccountFile: v.optional(fileSchema),
  fcmUrl: v.optional(httpUrlSchema, 'https://fcm.googleapis.com'),
  apnsKeyFile: v.optional(fileSchema),
  apnsKeyId: v.optional(v.string()),
  apnsUrl: v.optional(httpUrlSchema, 'https://api.push.apple.com'),

  // App Store
  appleRootCertificateFile: v.optional(fileSchema),
  appStoreAppId: v.optional(positiveIntegerSchema),
  appStoreIssuerId: v.optional(v.string()),
  appStoreKeyId: v.optional(v.string()),
  appStoreKeyFile: v.optional(fileSchema),
  appStoreUrl: v.optional(httpUrlSchema, 'https://api.storekit.apple.com'),
  appStoreSandboxUrl: v.optional(httpUrlSchema, 'https://api.storekit-sandbox.apple.com'),

  // Google Play
  googlePlayServiceAccountFile: v.optional(fileSchema),
  googlePlayNotificationSecret: v.optional(secretSchema),
  googlePlayUrl: v.optional(httpUrlSchema, 'https://androidpublisher.googleapis.com'),

  // Legal pages
  operatorContact: v.optional(v.string()),
  termsUrl: v.optional(httpUrlSchema),
  privacyUrl: v.optional(httpUrlSchema),
});

/** The settings that the command-line tools share with the server. None is required. */
export type BaseConfig = v.InferOutput<typeof baseConfigSchema>;
export type Config = v.InferOutput<typeof configSchema>;

function toVariableName(key: string): string {
  return key.replace(/[A-Z]/g, '_$&').toUpperCase();
}

/** Returns the non-empty variables of the process, with those of `.env` as defaults. */
export function loadEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
}

/** Throws a UsageError that lists every invalid variable, without its value. */
export function parseEnvironment<Schema extends v.ObjectSchema<v.ObjectEntries, undefined>>(
  schema: Schema,
  environment: Environment,
): v.InferOutput<Schema> {
  const entries = Object.keys(schema.entries).map((key) => [key, environment[toVariableName(key)]]);
  const result = v.safeParse(schema, Object.fromEntries(entries), { abortPipeEarly: true });
  if (result.success) return result.output;

  const lines = result.issues.map((issue) => {
    const reason = issue.input === undefined ? 'is required' : issue.message;
    return `  ${toVariableName(v.getDotPath(issue) ?? '')} ${reason}`;
  });
  throw new UsageError(['Invalid configuration; see .env.example:', ...lines].join('\n'));
}

export function loadBaseConfig(environment = loadEnvironment()): BaseConfig {
  return parseEnvironment(baseConfigSchema, environment);
}

export function loadConfig(environment = loadEnvironment()): Config {
  return parseEnvironment(configSchema, environment);
}
