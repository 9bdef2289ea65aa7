import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from '../content/Icon';
import { Text } from '../content/Text';
import type { Action } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { useHasLargeText } from '../layout/use-has-large-text';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  toneColors,
  useTheme,
  type Tone,
} from '../theme';

export interface NoticeProps {
  icon: IconComponent;
  /** A string, or inline Text elements. */
  message: ReactNode;
  title?: string;
  /** Further content below the message. */
  children?: ReactNode;
  tone?: Tone;
  action?: Action;
  onDismiss?: () => void;
  /** Adds a shadow, for a banner on a map. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A message on a tinted surface, inline or as a banner. */
export function Notice({
  icon,
  message,
  title,
  children,
  tone = 'neutral',
  action,
  onDismiss,
  isFloating,
  style,
}: NoticeProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = toneColors[tone];
  const hasLargeText = useHasLargeText();
  const actionLink = action && (
    <Touchable
      onPress={() => action.onPress()}
      style={[styles.action, hasLargeText ? styles.stackedAction : styles.inlineAction]}
    >
      <Text
        variant="control"
        weight="bold"
        color={foreground}
        align={hasLargeText ? 'left' : 'center'}
        style={styles.actionLabel}
      >
        {action.label}
      </Text>
    </Touchable>
  );

  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        styles.notice,
        { backgroundColor: colors[background] },
        isFloating && styles.floating,
        style,
      ]}
    >
      <Icon icon={icon} color={foreground} />
      <View style={styles.textColumn}>
        {title !== undefined && (
          <Text weight="bold" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant="control" weight="medium" color={foreground}>
          {message}
        </Text>
        {children}
        {hasLargeText && actionLink}
      </View>
      {!hasLargeText && actionLink}
      {onDismiss && (
        <IconButton
          icon={X}
          label={t('actions.dismiss')}
          color={foreground}
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.card,
  },
  floating: { boxShadow: shadows.floating },
  textColumn: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.md },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  inlineAction: { maxWidth: '35%' },
  stackedAction: { alignSelf: 'flex-start', marginTop: -spacing.xs, marginBottom: -spacing.sm },
  actionLabel: { textDecorationLine: 'underline' },
  dismissButton: { marginHorizontal: -spacing.sm },
}));
