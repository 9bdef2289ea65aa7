import type { Mountain } from '@hiking/domain/catalog';
import type { MountainFilter } from '@hiking/domain/filter';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** With `filter`, Mountain detail first lists only the trails that match it. */
export function useOpenMountain(filter?: MountainFilter): (mountain: Mountain) => void {
  const navigation = useNavigation();
  return useCallback(
    (mountain) => navigation.navigate('MountainDetail', { mountainId: mountain.id, filter }),
    [navigation, filter],
  );
}
