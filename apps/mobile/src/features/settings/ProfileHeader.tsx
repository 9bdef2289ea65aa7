import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar, createThemedStyles, radii, RangePanorama, spacing, Text } from '../../ui';
import { useSession } from '../session/use-session';

const AVATAR_SIZE = 64;
const PANORAMA_HEIGHT = 120;

/** The top of the drawer. */
export function ProfileHeader() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const user = useSession()?.user;

  if (!user) return null;
  return (
    <View>
      <View style={{ height: insets.top + PANORAMA_HEIGHT }}>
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
