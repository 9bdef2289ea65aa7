import { useCatalogState } from '../catalog/hooks';

/** Counts the distinct Top 100 mountains among `summitIds`, from the phone's catalog. */
export function useTop100Count(summitIds: readonly string[]): number {
  const { mountains } = useCatalogState();
  return [...new Set(summitIds)].filter((id) => mountains?.findById(id)?.tags.includes('top100'))
    .length;
}
