import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../../i18n';
import {
  Card,
  Column,
  ModalSheet,
  Notice,
  radii,
  spacing,
  Tag,
  Text,
  useHasLargeText,
} from '../../../ui';
import { useCatalogText } from '../../catalog/use-catalog-text';
import { MountainReliefImage } from '../../terrain/ReliefImage';
import { estimateRemainingByteCount } from '../download/download-progress';
import type { OfflineMountain } from '../download/manifest';
import { RESERVED_BYTES } from '../download/map-downloader';
import { MapStatusLine } from '../MapStatusLine';
import { useMapStatus, type MapStatus } from '../use-map-status';
import { IncludedItems } from './IncludedItems';
import { SheetButtons } from './SheetButtons';
import { useMapPreview } from './use-map-preview';

interface OfflineMapSheetProps {
  mountain: OfflineMountain;
  onClose: () => void;
}

/** Saves, pauses, updates or deletes the offline map of one mountain. */
export function OfflineMapSheet({ mountain, onClose }: OfflineMapSheetProps) {
  const { t } = useTranslation('offlineMaps');
  const { formatName } = useCatalogText();
  const status = useMapStatus(mountain.id);
  const { detail, estimatedByteCount, hasElevation } = useMapPreview(mountain, status);
  const isNew = !status.savedMap && !status.download;
  const imageStyle = [styles.image, useHasLargeText() && styles.shortImage];

  return (
    <ModalSheet
      isOpen
      title={t(isNew ? 'button.save' : 'sheet.title')}
      onClose={onClose}
      footer={
        <SheetButtons mountain={mountain} status={status} estimatedByteCount={estimatedByteCount} />
      }
    >
      <MountainReliefImage mountain={mountain} size="card" style={imageStyle}>
        <Tag tone="imageOverlay" label={formatName(mountain)} />
      </MountainReliefImage>
      {isNew ? (
        <Text color="textSecondary">{t('sheet.introduction')}</Text>
      ) : (
        <StatusCard status={status} estimatedByteCount={estimatedByteCount} />
      )}
      {!hasElevation && (
        <Notice icon={TriangleAlert} tone="warning" message={t('sheet.noTerrain')} />
      )}
      {!status.download && <IncludedItems detail={detail} hasElevation={hasElevation} />}
    </ModalSheet>
  );
}

interface StatusCardProps {
  status: MapStatus;
  estimatedByteCount: number | undefined;
}

function StatusCard({ status, estimatedByteCount = 0 }: StatusCardProps) {
  const { t } = useTranslation('offlineMaps');
  const { formatByteCount } = useFormatter();
  const { savedMap, download } = status;
  const remainingByteCount = download?.content
    ? estimateRemainingByteCount(download)
    : estimatedByteCount;

  return (
    <Card>
      <Column gap="sm">
        <MapStatusLine status={status} />
        {download && (
          <>
            <Text variant="label" weight="semiBold">
              {t(savedMap ? 'hints.previousMapUsable' : 'hints.notUsable')}
            </Text>
            <Text variant="label" color="textSecondary" isTabular>
              {t(`hints.${download.phase}`, {
                size: formatByteCount(download.byteCount),
                requiredSize: formatByteCount(RESERVED_BYTES + remainingByteCount),
              })}
            </Text>
          </>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  image: { height: 132, justifyContent: 'flex-end', padding: spacing.md, borderRadius: radii.card },
  shortImage: { height: 88 },
});
