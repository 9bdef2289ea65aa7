import { readFileSync } from 'node:fs';
import { JWT } from 'google-auth-library';
import * as v from 'valibot';
import { UsageError } from '../usage-error';

const TOKEN_TIMEOUT_MS = 10_000;

const keyFileSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    project_id: v.string(),
    client_email: v.string(),
    private_key: v.string(),
    token_uri: v.string(),
  }),
);

export interface GoogleServiceAccount {
  projectId: string;
  /** Returns an OAuth access token, which is cached until it expires. */
  getAccessToken(): Promise<string>;
}

/** Reads a JSON key file from the Google Cloud console. */
export function loadGoogleServiceAccount(keyFilePath: string, scope: string): GoogleServiceAccount {
  const result = v.safeParse(keyFileSchema, readFileSync(keyFilePath, 'utf8'));
  if (!result.success) throw new UsageError(`${keyFilePath} is not a service account key file.`);
  const keyFile = result.output;
  const client = new JWT({
    email: keyFile.client_email,
    key: keyFile.private_key,
    scopes: [scope],
    transporterOptions: {
      // The library ignores the key file's token_uri, and sets no timeout.
      fetchImplementation: (_url, init) =>
        fetch(keyFile.token_uri, { ...init, signal: AbortSignal.timeout(TOKEN_TIMEOUT_MS) }),
    },
  });

  return {
    projectId: keyFile.project_id,
    async getAccessToken() {
      const { token } = await client.getAccessToken();
      if (!token) throw new Error('token_uri returned no access token');
      return token;
    },
  };
}
