import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import {
  Column,
  createThemedStyles,
  Icon,
  radii,
  spacing,
  Text,
  useHasLargeText,
  type IconComponent,
} from '../../ui';

const EMBLEM_SIZE = 56;

/** On a shorter screen, the emblem would push the field behind the keyboard. */
const MIN_SCREEN_HEIGHT_FOR_EMBLEM = 800;

interface FormHeadingProps {
  icon: IconComponent;
  title: string;
  message: string;
}

export function FormHeading({ icon, title, message }: FormHeadingProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const hasRoomForEmblem =
    useSafeAreaFrame().height >= MIN_SCREEN_HEIGHT_FOR_EMBLEM && !hasLargeText;

  return (
    <Column gap="sm" style={styles.heading}>
      {hasRoomForEmblem && (
        <View style={styles.emblem}>
          <Icon icon={icon} size={26} color="onAccent" />
        </View>
      )}
      <Text role="heading" variant={hasLargeText ? 'heading' : 'title'}>
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { marginBottom: spacing.sm },
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
