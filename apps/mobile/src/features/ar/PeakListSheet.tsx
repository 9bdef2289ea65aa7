import type { SightedPeak } from '@hiking/domain/ar';
import { getCompassPoint } from '@hiking/domain/rescue';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MountainIcon from 'lucide-react-native/icons/mountain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../i18n';
import { ListRow, ModalSheet, Text } from '../../ui';
import { joinDetails, useCatalogText } from '../catalog/use-catalog-text';
import { useOpenMountain } from '../catalog/use-open-mountain';

/** The labeled peaks as text, clockwise from north: for no compass, a screen reader or large text. */
export function PeakListSheet({
  peaks,
  onClose,
}: {
  peaks: readonly SightedPeak[];
  onClose: () => void;
}) {
  const { t } = useTranslation('ar');
  const { formatDistance, formatElevation } = useFormatter();
  const { formatName } = useCatalogText();
  const openMountain = useOpenMountain();
  const sortedPeaks = [...peaks].sort((first, second) => first.bearingDeg - second.bearingDeg);

  return (
    <ModalSheet isOpen title={t('peakList')} onClose={onClose}>
      <View>
        {sortedPeaks.map(({ mountain, bearingDeg, distanceM, isOccluded }) => (
          <ListRow
            key={mountain.id}
            icon={isOccluded ? EyeOff : MountainIcon}
            title={formatName(mountain)}
            subtitle={joinDetails([
              formatElevation(mountain.summitElevM),
              formatDistance(distanceM),
              isOccluded && t('occluded'),
            ])}
            trailing={
              <Text variant="control" color="textSecondary" isTabular>
                {t(`compassPoints.${getCompassPoint(bearingDeg)}`)} {Math.round(bearingDeg) % 360}°
              </Text>
            }
            onPress={() => {
              onClose();
              openMountain(mountain);
            }}
          />
        ))}
      </View>
    </ModalSheet>
  );
}
