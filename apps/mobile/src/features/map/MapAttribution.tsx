import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing, Text } from '../../ui';

export function MapAttribution({ bottom }: { bottom: number }) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  return (
    <View style={[styles.container, { bottom }]}>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2} style={styles.text}>
        {t('attribution')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radii.tag,
    borderTopRightRadius: radii.tag,
    backgroundColor: `${colors.background}D9`,
    pointerEvents: 'none',
  },
  text: { fontSize: 9, lineHeight: 12 },
}));
