import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Avatar,
  createThemedStyles,
  radii,
  RangePanorama,
  spacing,
  Text,
  useHasLargeText,
} from '../../ui';
import { useSession } from '../session/use-session';

const AVATAR_SIZE = 64;
const PANORAMA_HEIGHT = 120;
/** With large text, the full height would move the last drawer entry out of view. */
const COMPACT_PANORAMA_HEIGHT = 56;

/** The top of the drawer. */
export function ProfileHeader() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const panoramaHeight = useHasLargeText() ? COMPACT_PANORAMA_HEIGHT : PANORAMA_HEIGHT;
  const user = useSession()?.user;

  if (!user) return null;
  return (
    <View>
      <View style={{ height: insets.top + panoramaHeight }}>
        <RangePanorama />
      </View>
      <View style={styles.profile}>
        <View style={styles.avatarRing}>
          <Avatar
            name={user.displayName}
            size={AVATAR_SIZE}
            backgroundColor="accent"
            color="onAccent"
          />
        </View>
        <Text variant="heading" numberOfLines={2}>
          {user.displayName}
        </Text>
        <Text variant="label" color="textSecondary" numberOfLines={1}>
          {user.email}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  profile: {
    gap: spacing.xxs,
    marginTop: -AVATAR_SIZE / 2,
    marginHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  avatarRing: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
}));
