import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, IconButton, ListRow, radii, Row } from '../../../ui';
import { useCatalogText } from '../../catalog/use-catalog-text';
import { MountainReliefImage } from '../../terrain/ReliefImage';
import type { OfflineMountain } from '../download/manifest';
import { MapStatusLine } from '../MapStatusLine';
import { OfflineMapSheet } from '../sheet/OfflineMapSheet';
import { useMapStatus } from '../use-map-status';

/** Memoized, because its parent renders for each step of any download. */
export const OfflineMapRow = memo(function OfflineMapRow({
  mountain,
}: {
  mountain: OfflineMountain;
}) {
  const { t } = useTranslation('offlineMaps');
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const status = useMapStatus(mountain.id);
  const name = useCatalogText().formatName(mountain);

  return (
    <Row>
      <Column flex={1}>
        <ListRow
          title={name}
          leading={<MountainReliefImage mountain={mountain} size="card" style={styles.image} />}
          hasChevron={false}
          onPress={() => navigation.navigate('MountainDetail', { mountainId: mountain.id })}
        >
          <MapStatusLine status={status} />
        </ListRow>
      </Column>
      <IconButton
        icon={EllipsisVertical}
        label={t('list.manage', { name })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <OfflineMapSheet mountain={mountain} onClose={() => setIsSheetOpen(false)} />}
    </Row>
  );
});

const styles = StyleSheet.create({ image: { width: 92, height: 72, borderRadius: radii.field } });
