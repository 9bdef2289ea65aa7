import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { IconButton, sizes, useTheme, type ColorName } from '../../ui';
import { getCompletedFraction } from './download/download-progress';
import type { OfflineMountain } from './download/manifest';
import { PHASE_APPEARANCES } from './MapStatusLine';
import { OfflineMapSheet } from './sheet/OfflineMapSheet';
import { useMapStatus, type MapStatus } from './use-map-status';

const RING_WIDTH = 3;
const RING_CENTER = sizes.touchTarget / 2;
const RING_RADIUS = RING_CENTER - RING_WIDTH;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

function getAppearance({ savedMap, download }: MapStatus) {
  if (download) return { ...PHASE_APPEARANCES[download.phase], labelKey: 'unfinished' } as const;
  if (savedMap) return { icon: CircleCheck, color: 'success', labelKey: 'saved' } as const;
  return { icon: Download, color: 'text', labelKey: 'save' } as const;
}

/** A floating button that shows a mountain's offline status and opens its sheet. */
export function SaveMountainButton({ mountain }: { mountain: OfflineMountain }) {
  const { t } = useTranslation('offlineMaps');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const status = useMapStatus(mountain.id);
  const { icon, color, labelKey } = getAppearance(status);

  return (
    <View>
      <IconButton
        variant="floating"
        icon={icon}
        color={color}
        label={t(`button.${labelKey}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {status.download && (
        <ProgressRing fraction={getCompletedFraction(status.download)} color={color} />
      )}
      {isSheetOpen && <OfflineMapSheet mountain={mountain} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

function ProgressRing({ fraction, color }: { fraction: number; color: ColorName }) {
  const { colors } = useTheme();
  const ring = { cx: RING_CENTER, cy: RING_CENTER, r: RING_RADIUS, strokeWidth: RING_WIDTH };
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={sizes.touchTarget} height={sizes.touchTarget} fill="none">
        <Circle {...ring} stroke={colors.border} />
        <Circle
          {...ring}
          stroke={colors[color]}
          strokeDasharray={[fraction * RING_LENGTH, RING_LENGTH]}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', pointerEvents: 'none', transform: [{ rotate: '-90deg' }] },
});
