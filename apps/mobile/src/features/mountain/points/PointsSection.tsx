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

/** A tile per type, which opens its map. The catalog limits each type, so no count is shown. */
export function PointsSection({ detail: { mountain, pois } }: { detail: MountainDetail }) {
  const { t } = useTranslation('mountain');
  const navigation = useNavigation();
  const hasType = (type: PoiType) => pois.some((poi) => poi.type === type);
  const openMap = (type?: PoiType) =>
    navigation.navigate('MountainPoints', { mountainId: mountain.id, type });

  return (
    <Column gap="md">
      <SectionHeader title={t('points.title')} />
      {pois.length === 0 ? (
        <>
          <Text color="textSecondary">{t('points.none')}</Text>
          <Button
            size="small"
            variant="secondary"
            icon={MapIcon}
            label={t('points.viewMap')}
            onPress={() => openMap()}
          />
        </>
      ) : (
        <Row canWrap gap="sm" align="stretch">
          {POI_TYPES.map((type) => (
            <PointTile
              key={type}
              icon={POI_ICONS[type]}
              label={t(`points.types.${type}`)}
              isDisabled={!hasType(type)}
              onPress={() => openMap(type)}
            />
          ))}
          <PointTile icon={MapIcon} label={t('points.viewMap')} onPress={() => openMap()} />
        </Row>
      )}
      {hasType('trailhead') && (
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
  isDisabled?: boolean;
  onPress: () => void;
}

function PointTile({ icon, label, isDisabled, onPress }: PointTileProps) {
  const styles = useStyles();
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={styles.tile}>
      <Icon icon={icon} color="primary" />
      <Text variant="control" style={styles.label}>
        {label}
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
