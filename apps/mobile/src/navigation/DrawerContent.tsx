import { useDrawerStatus } from '@react-navigation/drawer';
import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Download from 'lucide-react-native/icons/download';
import Headphones from 'lucide-react-native/icons/headphones';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ProfileHeader } from '../features/settings/ProfileHeader';
import { ListRow, spacing, useHasLargeText } from '../ui';

/** Each entry opens a screen of the root stack. */
const DRAWER_ENTRIES = [
  { routeName: 'Meetups', labelKey: 'navigation.meetups', icon: CalendarDays },
  { routeName: 'Missions', labelKey: 'navigation.missions', icon: Award },
  { routeName: 'Audiobooks', labelKey: 'navigation.audiobooks', icon: Headphones },
  { routeName: 'ArFinder', labelKey: 'navigation.arFinder', icon: ScanSearch },
  { routeName: 'OfflineMaps', labelKey: 'navigation.offlineMaps', icon: Download },
  { routeName: 'Paywall', labelKey: 'navigation.premium', icon: Sparkles },
  { routeName: 'Settings', labelKey: 'navigation.settings', icon: Settings },
] as const;

export function DrawerContent({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const isClosed = useDrawerStatus() === 'closed';

  return (
    <ScrollView bounces={false} contentContainerStyle={{ paddingBottom: insets.bottom }}>
      <View aria-hidden={isClosed}>
        <ProfileHeader />
        <View style={styles.entries}>
          {DRAWER_ENTRIES.map(({ routeName, labelKey, icon }) => (
            <ListRow
              key={routeName}
              title={t(labelKey)}
              icon={icon}
              hasChevron={!hasLargeText}
              onPress={() => {
                onClose();
                navigation.navigate(routeName);
              }}
            />
          ))}
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  entries: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
