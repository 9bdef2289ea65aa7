import { useQuery, type Query } from '@tanstack/react-query';
import { useServices } from '../../platform/services-context';
import { ensureMapFile, type MapFile } from './map-storage';

export const STORED_IMAGE_QUERY_KEY = ['storedImage'];

/** A weak signal fails requests while the OS still reports a connection, so no event follows. */
export const RETRY_DELAYS_MS = [3000, 10_000, 30_000];

function getRetryDelayMs({ state }: Query<string | null>): number | undefined {
  return state.status === 'error' ? RETRY_DELAYS_MS[state.errorUpdateCount - 1] : undefined;
}

/**
 * Queries the URI of the image at `path`, which is null if there is none. `createFile` runs when the
 * file is missing and, after a failure, again on reconnection. It may decline to create the file.
 * With `isRetried`, it also runs again after each of RETRY_DELAYS_MS.
 */
export function useStoredImage(
  path: string,
  createFile: () => Promise<void>,
  { isRetried = false } = {},
) {
  const { fileSystem } = useServices();
  return useQuery<string | null>({
    queryKey: [...STORED_IMAGE_QUERY_KEY, path],
    async queryFn() {
      if (!(await fileSystem.exists(path))) await createFile();
      return (await fileSystem.exists(path)) ? fileSystem.getFileUri(path) : null;
    },
    staleTime: Infinity,
    // Unlike `retry`, this reports the first failure at once.
    refetchInterval: isRetried && getRetryDelayMs,
  });
}

/** `uri` is null until `file` is on the phone. */
export function useMapFileImage(file: MapFile): { uri: string | null; hasFailed: boolean } {
  const services = useServices();
  const query = useStoredImage(file.path, () => ensureMapFile(services, file), {
    isRetried: true,
  });
  return { uri: query.data ?? null, hasFailed: !query.data && query.errorUpdateCount > 0 };
}
