import { hasErrorCode } from '@hiking/api/errors';
import { useQuery } from '@tanstack/react-query';
import * as v from 'valibot';
import type { AccountDatabase } from '../database/account-database';
import { useAccountRuntime } from '../runtime/runtime-context';

interface StoredQueryOptions<Data> {
  /** Also names the stored response, so a change discards the copies on released phones. */
  queryKey: readonly string[];
  schema: v.GenericSchema<unknown, Data>;
  fetchData: () => Promise<NoInfer<Data>>;
  isEnabled?: boolean;
}

function getStorageKey(queryKey: readonly string[]): string {
  return ['responses', ...queryKey].join('.');
}

export function deleteStoredResponse(
  database: AccountDatabase,
  queryKey: readonly string[],
): Promise<void> {
  return database.localStorage.remove(getStorageKey(queryKey));
}

/**
 * A query whose latest response is stored in the account's database. `data` is that copy while the
 * request is pending or has failed. A `notFound` error deletes the copy.
 */
export function useStoredQuery<Data>({
  queryKey,
  schema,
  fetchData,
  isEnabled = true,
}: StoredQueryOptions<Data>) {
  const { database } = useAccountRuntime();
  const storageKey = getStorageKey(queryKey);

  const { data: storedData } = useQuery({
    queryKey: [storageKey],
    enabled: isEnabled,
    gcTime: 0,
    async queryFn() {
      const result = v.safeParse(schema, await database.localStorage.get(storageKey));
      return result.success ? result.output : null;
    },
  });
  const { data, error, refetch } = useQuery({
    queryKey,
    enabled: isEnabled,
    staleTime: 0,
    gcTime: 0,
    async queryFn() {
      try {
        const response = await fetchData();
        // A full disk must not hide the response.
        await database.localStorage.set(storageKey, response).catch(() => undefined);
        return response;
      } catch (requestError) {
        if (hasErrorCode(requestError, 'notFound')) await deleteStoredResponse(database, queryKey);
        throw requestError;
      }
    },
  });

  const isUnavailable = hasErrorCode(error, 'notFound');
  return { data: isUnavailable ? undefined : (data ?? storedData ?? undefined), error, refetch };
}
