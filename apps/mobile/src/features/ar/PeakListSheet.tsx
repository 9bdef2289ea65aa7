import type { SightedPeak } from '@hiking/domain/ar';
import { getCompassPoint } from '@hiking/domain/rescue';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MountainIcon from 'lucide-react-native/icons/mountain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../i18n';
import { ListRow, ModalSheet, Text, useHasLargeText } from '../../ui';
import { joinDetails, useCatalogText } from '../catalog/use-catalog-text';
import { useOpenMountain } from '../catalog/use-open-mountain';

function PeakRow({ peak, onPress }: { peak: SightedPeak; onPress: () => void }) {
  const { t } = useTranslation('ar');
  const { formatDistance, formatElevation } = useFormatter();
  const { formatName } = useCatalogText();
  const hasLargeText = useHasLargeText();
  const { mountain, bearingDeg, distanceM, isOccluded } = peak;
  const bearing = `${t(`compassPoints.${getCompassPoint(bearingDeg)}`)} ${Math.round(bearingDeg) % 360}°`;

  return (
    <ListRow
      icon={isOccluded ? EyeOff : MountainIcon}
      title={formatName(mountain)}
      subtitle={joinDetails([
        hasLargeText && bearing,
        formatElevation(mountain.summitElevM),
        formatDistance(distanceM),
        isOccluded && t('occluded'),
      ])}
      trailing={
        !hasLargeText && (
          <Text variant="control" color="textSecondary" isTabular>
            {bearing}
          </Text>
        )
      }
      onPress={onPress}
    />
  );
}

interface PeakListSheetProps {
  peaks: readonly SightedPeak[];
  onClose: () => void;
}

/** The labeled peaks as text, clockwise from north: for no compass, a screen reader or large text. */
export function PeakListSheet({ peaks, onClose }: PeakListSheetProps) {
  const { t } = useTranslation('ar');
  const openMountain = useOpenMountain();
  const sortedPeaks = [...peaks].sort((first, second) => first.bearingDeg - second.bearingDeg);

  function openPeak({ mountain }: SightedPeak): void {
    onClose();
    openMountain(mountain);
  }

  return (
    <ModalSheet isOpen title={t('peakList')} onClose={onClose}>
      <View>
        {sortedPeaks.map((peak) => (
          <PeakRow key={peak.id} peak={peak} onPress={() => openPeak(peak)} />
        ))}
      </View>
    </ModalSheet>
  );
}
