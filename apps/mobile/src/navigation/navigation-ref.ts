import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootStackParamList } from './routes';

/** Gives code outside the navigators access to the current route and to `navigate`. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
