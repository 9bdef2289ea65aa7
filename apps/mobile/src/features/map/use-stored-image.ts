import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../platform/services-context';
import { ensureMapFile, type MapFile } from './map-storage';

export const STORED_IMAGE_QUERY_KEY = ['storedImage'];

/**
 * Queries the URI of the image at `path`, which is null if there is none. `createFile` runs when the
 * file is missing and, after a failure, again on reconnection. It may decline to create the file.
 */
export function useStoredImage(path: string, createFile: () => Promise<void>) {
  const { fileSystem } = useServices();
  return useQuery({
    queryKey: [...STORED_IMAGE_QUERY_KEY, path],
    async queryFn() {
      if (!(await fileSystem.exists(path))) await createFile();
      return (await fileSystem.exists(path)) ? fileSystem.getFileUri(path) : null;
    },
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: Infinity,
    retry: false,
  });
}

export function useMapFileImage(file: MapFile): string | null {
  const services = useServices();
  return useStoredImage(file.path, () => ensureMapFile(services, file)).data ?? null;
}
