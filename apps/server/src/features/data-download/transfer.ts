import { createHash } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@hiking/domain/time';
import * as v from 'valibot';
import type { ProgressListener } from '../../progress';
import { UsageError } from '../../usage-error';
import { buildUserAgent } from '../../user-agent';
import type { Sources } from './sources';

const MAX_THROTTLED_RETRIES = 3;
const DEFAULT_RETRY_AFTER_SEC = 60;

export interface DownloadContext {
  sources: Sources;
  outputDirectory: string;
  /** The longest wait for a response, or for the next chunk of one. */
  idleTimeoutMs: number;
  onProgress: ProgressListener;
}

type Chunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

export class HttpStatusError extends UsageError {
  constructor(readonly response: Response) {
    super(`Cannot download ${removeQuery(response.url)}: status ${response.status}`);
  }
}

function removeQuery(url: string): string {
  return url.replace(/\?.*/, '');
}

/** Yields the response body. With `stage`, it reports progress in bytes. */
export async function* fetchChunks(context: DownloadContext, url: string, stage?: string) {
  const { sources, idleTimeoutMs, onProgress } = context;
  const controller = new AbortController();
  const timeoutError = new Error(`no data for ${idleTimeoutMs} ms`);
  const idleTimer = setTimeout(() => controller.abort(timeoutError), idleTimeoutMs);
  try {
    const headers = { 'user-agent': buildUserAgent(sources.publicUrl) };
    const response = await fetch(url, { headers, signal: controller.signal });
    if (!response.ok) throw new HttpStatusError(response);

    const totalCount = Number(response.headers.get('content-length'));
    let completedCount = 0;
    for await (const chunk of (response.body ?? []) as Chunks) {
      idleTimer.refresh();
      completedCount += chunk.length;
      if (stage !== undefined) onProgress({ stage, completedCount, totalCount });
      yield chunk;
    }
  } catch (error) {
    if (error instanceof HttpStatusError) throw error;
    const { message } = ((error as Error).cause ?? error) as Error;
    throw new UsageError(`Cannot download ${removeQuery(url)}: ${message}`, { cause: error });
  } finally {
    clearTimeout(idleTimer);
    controller.abort();
  }
}

/** Waits and retries when the server responds with 429. */
export async function fetchJson<Schema extends v.GenericSchema>(
  context: DownloadContext,
  url: string,
  schema: Schema,
  retriesLeft = MAX_THROTTLED_RETRIES,
): Promise<v.InferOutput<Schema>> {
  try {
    const body = await text(fetchChunks(context, url));
    return v.parse(v.pipe(v.string(), v.parseJson(), schema), body, { abortEarly: true });
  } catch (error) {
    if (v.isValiError(error)) {
      throw new UsageError(`Unexpected content from ${removeQuery(url)}: ${error.message}`);
    }
    const isThrottled = error instanceof HttpStatusError && error.response.status === 429;
    if (!isThrottled || retriesLeft === 0) throw error;

    const retryAfterSec = Number.parseInt(error.response.headers.get('retry-after') ?? '');
    await sleep(
      (Number.isNaN(retryAfterSec) ? DEFAULT_RETRY_AFTER_SEC : retryAfterSec) * SECOND_MS,
    );
    return fetchJson(context, url, schema, retriesLeft - 1);
  }
}

/** Yields `chunks`, and throws after the last one unless their digest is `expectedDigest`. */
export async function* verifyDigest(chunks: Chunks, algorithm: string, expectedDigest: string) {
  const hash = createHash(algorithm);
  for await (const chunk of chunks) {
    hash.update(chunk);
    yield chunk;
  }
  const digest = hash.digest('hex');
  if (digest !== expectedDigest) {
    throw new UsageError(`The download has ${algorithm} ${digest}; expected ${expectedDigest}`);
  }
}

/** Replaces `path` only once all of `content` has been written. */
export async function writeFileAtomically(path: string, content: Chunks | string): Promise<void> {
  const temporaryPath = `${path}.partial`;
  await mkdir(dirname(path), { recursive: true });
  try {
    await writeFile(temporaryPath, content, { flush: true });
    await rename(temporaryPath, path);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
