import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { useOverlays } from '../../ui';
import type { LocalPlant } from './storage/tables';
import { useGetPlantTitle } from './use-plant-title';

/** Returns a function that offers to edit or delete `plant`. */
export function usePlantMenu(plant: LocalPlant, onDeleted?: () => void): () => void {
  const { t } = useTranslation(['plants', 'common']);
  const navigation = useNavigation();
  const { repository } = useAccountRuntime().plants;
  const { requestConfirmation, showActionSheet, showError } = useOverlays();
  const title = useGetPlantTitle()(plant);
  const deleteLabel = t('common:actions.delete');

  async function deletePlant(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title'),
      message: t('deletion.message', { title }),
      confirmLabel: deleteLabel,
      isDestructive: true,
    });
    if (isConfirmed) await repository.deletePlant(plant.id).then(onDeleted, showError);
  }

  return () =>
    showActionSheet({
      title,
      actions: [
        {
          label: t('edit.title'),
          icon: Pencil,
          onPress: () => navigation.navigate('PlantEdit', { plantId: plant.id }),
        },
        { label: deleteLabel, icon: Trash, isDestructive: true, onPress: deletePlant },
      ],
    });
}
