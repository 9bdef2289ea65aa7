import { createDrawerNavigator } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { useOpenedGpxFiles } from '../features/gpx/use-gpx-import';
import { radii, useTheme } from '../ui';
import { DrawerContent } from './DrawerContent';
import { MainTabs } from './MainTabs';
import type { DrawerParamList } from './routes';

const DRAWER_WIDTH = 304;

const Drawer = createDrawerNavigator<DrawerParamList>();

/** Stays mounted below every other screen of a signed-in account. */
export function MainDrawer() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useOpenedGpxFiles();

  return (
    <Drawer.Navigator
      drawerContent={({ navigation }) => <DrawerContent onClose={() => navigation.closeDrawer()} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: {
          width: DRAWER_WIDTH,
          overflow: 'hidden',
          borderTopRightRadius: radii.sheet,
          borderBottomRightRadius: radii.sheet,
          backgroundColor: colors.background,
        },
        overlayColor: colors.backdrop,
        overlayAccessibilityLabel: t('actions.closeMenu'),
        // A swipe from the edge pans the map, or is Android's back gesture.
        swipeEdgeWidth: 0,
      }}
    >
      <Drawer.Screen name="Tabs" component={MainTabs} />
    </Drawer.Navigator>
  );
}
