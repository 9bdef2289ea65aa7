import type { MountainDetail } from '@hiking/domain/catalog';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { Column, Icon, Row, Text, type IconComponent } from '../../../ui';

interface IncludedItemsProps {
  detail: MountainDetail | undefined;
  hasElevation: boolean;
}

export function IncludedItems({ detail, hasElevation }: IncludedItemsProps) {
  const { t } = useTranslation('offlineMaps');
  const trailCount = detail?.trails.length ?? 0;
  const poiCount = detail?.pois.length ?? 0;

  return (
    <Column gap="md">
      {hasElevation && <Item icon={MapIcon} label={t('items.map')} />}
      {trailCount > 0 && <Item icon={Route} label={t('items.trails', { count: trailCount })} />}
      {poiCount > 0 && <Item icon={MapPin} label={t('items.points', { count: poiCount })} />}
      {hasElevation && <Item icon={Mountain} label={t('items.terrain')} />}
      <Item icon={CloudSun} label={t('items.forecast')} />
    </Column>
  );
}

function Item({ icon, label }: { icon: IconComponent; label: string }) {
  return (
    <Row gap="md">
      <Icon icon={icon} color="primary" />
      <Column flex={1}>
        <Text weight="medium">{label}</Text>
      </Column>
    </Row>
  );
}
