import {
  LABEL_SLANT_DEG,
  LABEL_THICKNESS,
  MAX_LABEL_LENGTH,
  type SightedPeak,
} from '@hiking/domain/ar';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { type AnimatedStyle } from 'react-native-reanimated';
import { useFormatter } from '../../i18n';
import { Icon, radii, Row, Text, themes, Touchable } from '../../ui';
import { joinDetails, useCatalogText } from '../catalog/use-catalog-text';

const DOT_RADIUS = 4;

interface PeakLabelProps {
  peak: SightedPeak;
  /** Enlarges every dimension, for a photo. */
  scale?: number;
  /** Overrides the `width` at which the name is truncated. */
  lengthStyle?: AnimatedStyle<ViewStyle>;
  onPress?: () => void;
}

/** Fills a narrow parent that spans from the baseline down to the summit. */
export function PeakLabel({ peak, scale = 1, lengthStyle, onPress }: PeakLabelProps) {
  const { t } = useTranslation('ar');
  const { formatDistance, formatElevation } = useFormatter();
  const { isOccluded, mountain } = peak;
  const styles = useMemo(() => createStyles(scale, isOccluded), [scale, isOccluded]);
  const name = useCatalogText().formatName(mountain);
  const figures = joinDetails([
    formatElevation(mountain.summitElevM),
    formatDistance(peak.distanceM),
  ]);
  // A larger font would exceed LABEL_THICKNESS. The peak list has the same text at any font scale.
  const textProps = { allowFontScaling: false, numberOfLines: 1 };

  return (
    <>
      <View style={styles.leaderLine} />
      <View style={styles.dot} />
      <Animated.View pointerEvents="box-none" style={[styles.strip, lengthStyle]}>
        <Touchable
          aria-label={joinDetails([name, figures, isOccluded && t('occluded')])}
          onPress={onPress}
          style={styles.touchTarget}
        >
          <View style={styles.plate}>
            <Text
              {...textProps}
              weight="bold"
              color={isOccluded ? 'onAccent' : 'onImageOverlay'}
              style={styles.name}
            >
              {name}
            </Text>
            <Row style={styles.details}>
              <Text
                {...textProps}
                weight="medium"
                color={isOccluded ? 'onAccent' : 'accent'}
                style={styles.figures}
              >
                {figures}
              </Text>
              {isOccluded && <Icon icon={EyeOff} size={11 * scale} color="onAccent" />}
            </Row>
          </View>
        </Touchable>
      </Animated.View>
    </>
  );
}

function createStyles(scale: number, isOccluded: boolean) {
  const { accent, imageOverlay, onImageOverlay } = themes.light.colors;
  const backgroundColor = isOccluded ? onImageOverlay : imageOverlay;
  const opacity = isOccluded ? 0.65 : 1;

  return StyleSheet.create({
    leaderLine: {
      position: 'absolute',
      top: 0,
      bottom: DOT_RADIUS * scale,
      left: -0.75 * scale,
      width: 1.5 * scale,
      backgroundColor,
      opacity,
    },
    dot: {
      position: 'absolute',
      bottom: -DOT_RADIUS * scale,
      left: -DOT_RADIUS * scale,
      width: 2 * DOT_RADIUS * scale,
      height: 2 * DOT_RADIUS * scale,
      borderRadius: radii.pill,
      borderWidth: 1.5 * scale,
      borderColor: backgroundColor,
      backgroundColor: isOccluded ? undefined : accent,
      opacity,
    },
    // It turns about its square corner, which stays on the leader line.
    strip: {
      position: 'absolute',
      top: -LABEL_THICKNESS * scale,
      left: 0,
      width: MAX_LABEL_LENGTH * scale,
      height: LABEL_THICKNESS * scale,
      flexDirection: 'row',
      transformOrigin: 'left bottom',
      transform: [{ rotate: `${-LABEL_SLANT_DEG}deg` }],
    },
    touchTarget: { flexShrink: 1, justifyContent: 'flex-end' },
    plate: {
      paddingHorizontal: 11 * scale,
      paddingVertical: 4 * scale,
      borderRadius: radii.field * scale,
      borderBottomLeftRadius: 0,
      backgroundColor,
      opacity,
    },
    name: { fontSize: 14 * scale, lineHeight: 17 * scale },
    details: { gap: 4 * scale },
    figures: { fontSize: 11.5 * scale, lineHeight: 14 * scale },
  });
}
