import { POI_TYPES, type MountainDetail, type PoiType } from '@hiking/domain/catalog';
import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  createThemedStyles,
  Icon,
  radii,
  Row,
  SectionHeader,
  sizes,
  spacing,
  Text,
  Touchable,
  type IconComponent,
} from '../../../ui';
import { POI_ICONS } from '../../map/poi-icons';

/** The number of points of each type. Each tile opens the map of those points. */
export function PointsSection({ detail: { mountain, pois } }: { detail: MountainDetail }) {
  const { t } = useTranslation('mountain');
  const navigation = useNavigation();
  const countPois = (type: PoiType) => pois.filter((poi) => poi.type === type).length;
  const openMap = (type?: PoiType) =>
    navigation.navigate('MountainPoints', { mountainId: mountain.id, type });

  return (
    <Column gap="md">
      <SectionHeader title={t('points.title')} />
      {pois.length === 0 ? (
        <Text color="textSecondary">{t('points.none')}</Text>
      ) : (
        <Row canWrap gap="sm" align="stretch">
          {POI_TYPES.map((type) => (
            <PointTile
              key={type}
              icon={POI_ICONS[type]}
              label={t(`points.types.${type}`)}
              count={countPois(type)}
              onPress={() => openMap(type)}
            />
          ))}
          <PointTile icon={MapIcon} label={t('points.viewMap')} onPress={() => openMap()} />
        </Row>
      )}
      {countPois('trailhead') > 0 && (
        <Button
          size="small"
          variant="secondary"
          icon={Navigation}
          label={t('points.trailheadDirections')}
          onPress={() => openMap('trailhead')}
        />
      )}
    </Column>
  );
}

interface PointTileProps {
  icon: IconComponent;
  label: string;
  count?: number;
  onPress: () => void;
}

function PointTile({ icon, label, count, onPress }: PointTileProps) {
  const styles = useStyles();
  return (
    <Touchable disabled={count === 0} onPress={onPress} style={styles.tile}>
      <Icon icon={icon} color="primary" />
      <Text variant="control" style={styles.label}>
        {label}
      </Text>
      <Text variant="control" color="textSecondary" isTabular>
        {count}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  label: { flex: 1 },
}));
