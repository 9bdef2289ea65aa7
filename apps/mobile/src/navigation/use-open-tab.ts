import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { TabParamList } from './routes';

/** Returns a function that closes every stack screen and selects a tab. */
export function useOpenTab(): (tabName: keyof TabParamList) => void {
  const navigation = useNavigation();
  return useCallback(
    (tabName) =>
      navigation.navigate('Main', { screen: 'Tabs', params: { screen: tabName } }, { pop: true }),
    [navigation],
  );
}
