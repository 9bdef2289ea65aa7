import { describeToxicity } from '@hiking/domain/plant';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../i18n';
import { radii, spacing, Tag, Text, Touchable } from '../../../ui';
import { CachedPhoto } from '../../photos';
import { usePreferences } from '../../preferences/use-preferences';
import { ScientificName } from '../ScientificName';
import { SCAN_STATUS_ICONS, TOXICITY_STYLES } from '../status-styles';
import type { LocalPlant } from '../storage/tables';
import { usePlantMenu } from '../use-plant-menu';
import { useGetPlantTitle } from '../use-plant-title';

/** Half of the gap between two tiles. */
export const TILE_PADDING = spacing.md / 2;

/** Every result has a tag, so that a tile without one cannot be read as harmless. */
function useTileTag(plant: LocalPlant) {
  const { t } = useTranslation('plants');
  const { language } = usePreferences();

  if (plant.status !== 'identified') {
    const status = plant.status === 'identifying' ? 'waiting' : plant.status;
    return {
      label: t(`status.${status}.tag`),
      icon: SCAN_STATUS_ICONS[status],
      tone: 'imageOverlay',
    } as const;
  }
  if (plant.identification.isSample)
    return { label: t('match.sample.label'), tone: 'warning' } as const;
  const { level, title, runnerUpWarning } = describeToxicity(plant.identification, language);
  const isOnlyRunnerUpToxic =
    runnerUpWarning !== null && (level === 'caution' || level === 'unknown');
  if (isOnlyRunnerUpToxic) return { label: t('collection.mayBeToxic'), ...TOXICITY_STYLES.toxic };
  return { label: title, ...TOXICITY_STYLES[level] };
}

export function PlantTile({ plant }: { plant: LocalPlant }) {
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const showPlantMenu = usePlantMenu(plant);
  const title = useGetPlantTitle()(plant);
  const tag = useTileTag(plant);
  const species = plant.identification?.species;

  return (
    <Touchable
      aria-label={`${title}, ${tag.label}`}
      onPress={() => navigation.navigate('PlantDetail', { plantId: plant.id })}
      onLongPress={showPlantMenu}
      style={styles.tile}
    >
      <View>
        <CachedPhoto photo={{ id: plant.id }} label={title} style={styles.photo} />
        <View style={styles.tag}>
          <Tag {...tag} />
        </View>
      </View>
      <View>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        {species !== undefined && species !== title ? (
          <ScientificName name={species} variant="label" numberOfLines={1} />
        ) : (
          <Text variant="label" color="textSecondary">
            {formatDate(plant.createdAt)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.sm, paddingHorizontal: TILE_PADDING, paddingBottom: spacing.lg },
  photo: { width: '100%', aspectRatio: 1, borderRadius: radii.card },
  tag: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.sm },
});
