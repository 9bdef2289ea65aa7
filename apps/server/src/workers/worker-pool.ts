import { availableParallelism } from 'node:os';
import { extname } from 'node:path';
import { Piscina } from 'piscina';

const IDLE_TIMEOUT_MS = 60_000;

// The build emits every `*.worker.ts` module as JavaScript beside its importer. Unbuilt source
// needs a TypeScript loader in each thread.
const MODULE_EXTENSION = extname(import.meta.url);
const WORKER_ARGUMENTS =
  MODULE_EXTENSION === '.ts' ? ['--import', new URL('register-tsx.js', import.meta.url).href] : [];

interface WorkerPoolOptions {
  /** Defaults to one less than the CPU count, which leaves a core for the event loop. */
  maxThreadCount?: number;
  /** The worker reads it with `import { workerData } from 'piscina'`. */
  workerData?: unknown;
}

interface WorkerPool<Task, Result> {
  runTask(task: Task, options?: { signal?: AbortSignal }): Promise<Result>;
  close(): Promise<void>;
}

/**
 * Runs the default export of a `*.worker.ts` module on worker threads, which start on demand.
 * The module is in the caller's directory, and `workerUrl` has no extension:
 * `new URL('./tile.worker', import.meta.url)`.
 */
export function createWorkerPool<Task, Result>(
  workerUrl: URL,
  options: WorkerPoolOptions = {},
): WorkerPool<Task, Result> {
  const filename = workerUrl.href + MODULE_EXTENSION;
  const pool = new Piscina<Task, Result>({
    execArgv: WORKER_ARGUMENTS,
    // The default blocks a thread's event loop between tasks. Native finalizers then never run, and
    // each rendered canvas leaks.
    atomics: 'disabled',
    minThreads: 0,
    maxThreads: options.maxThreadCount ?? Math.max(1, availableParallelism() - 1),
    idleTimeout: IDLE_TIMEOUT_MS,
    workerData: options.workerData,
  });
  return {
    // With `filename` given per task, a module that fails to load rejects the task, not the pool.
    runTask: (task, { signal } = {}) => pool.run(task, { filename, signal }),
    close: () => pool.destroy(),
  };
}
