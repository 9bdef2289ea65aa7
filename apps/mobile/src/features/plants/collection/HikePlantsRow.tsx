import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow, radii } from '../../../ui';
import { CachedPhoto } from '../../photos';
import { useGetPlantTitle } from '../use-plant-title';
import { useHikePlants } from '../use-plants';

const MAX_NAME_COUNT = 3;

/** The plants of one hike, for Record summary. Renders nothing when there are none. */
export function HikePlantsRow({ recordId }: { recordId: string }) {
  const { t } = useTranslation('plants');
  const navigation = useNavigation();
  const getPlantTitle = useGetPlantTitle();
  const plants = useHikePlants(recordId) ?? [];
  const [latestPlant] = plants;
  if (latestPlant === undefined) return null;

  const openPlants = () =>
    plants.length === 1
      ? navigation.navigate('PlantDetail', { plantId: latestPlant.id })
      : navigation.navigate('HikePlants', { recordId });

  return (
    <ListRow
      title={t('hike.found', { count: plants.length })}
      subtitle={[...new Set(plants.map(getPlantTitle))].slice(0, MAX_NAME_COUNT).join(' · ')}
      leading={
        <CachedPhoto
          photo={{ id: latestPlant.id }}
          label={getPlantTitle(latestPlant)}
          style={styles.thumbnail}
        />
      }
      onPress={openPlants}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 52, height: 52, borderRadius: radii.field },
});
