import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing, Text } from '../../ui';

const LINE_HEIGHT = 12;
const MAX_FONT_SCALE = 1.2;
export const ATTRIBUTION_HEIGHT = LINE_HEIGHT * MAX_FONT_SCALE;

export function MapAttribution({ bottom }: { bottom: number }) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  return (
    <View style={[styles.container, { bottom }]}>
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.text}
      >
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
  text: { fontSize: 9, lineHeight: LINE_HEIGHT },
}));
