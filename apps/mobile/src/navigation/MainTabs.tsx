import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useMemo, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { PasskeyOffer } from '../features/account/PasskeyOffer';
import { MiniPlayer } from '../features/audiobooks/MiniPlayer';
import { CrewAlertHost } from '../features/crew/CrewAlertHost';
import { MeetupPushHandler } from '../features/meetups/MeetupPushHandler';
import { ExpiredSessionBar } from '../features/onboarding/ExpiredSessionBar';
import { RecordingBar } from '../features/recording/RecordingBar';
import { RecoveryDialog } from '../features/recording/RecoveryDialog';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

const Tabs = createBottomTabNavigator<TabParamList>();

export function MainTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabSafeArea>{children}</TabSafeArea>}
      tabBar={(tabBarProps) => (
        <TabBar {...tabBarProps}>
          <TabBarAccessories selectedTab={TABS[tabBarProps.state.index]?.name} />
        </TabBar>
      )}
    >
      {TABS.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

/** The bars above the tabs, and the alerts and push handlers that stay mounted on every screen. */
function TabBarAccessories({ selectedTab }: { selectedTab?: keyof TabParamList }) {
  return (
    <>
      {selectedTab === 'Map' && <PasskeyOffer />}
      <ExpiredSessionBar />
      {selectedTab !== 'Hike' && <RecordingBar />}
      <MiniPlayer />
      <RecoveryDialog />
      <CrewAlertHost isCrewTabSelected={selectedTab === 'Crew'} />
      <MeetupPushHandler />
    </>
  );
}

/** The tab bar covers the bottom inset, so a tab's screen has none. */
function TabSafeArea({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const tabInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return <SafeAreaInsetsContext value={tabInsets}>{children}</SafeAreaInsetsContext>;
}
