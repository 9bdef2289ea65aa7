import { plantEditsSchema } from '@hiking/api/plants';
import {
  MAX_PLANT_NAME_LENGTH,
  MAX_PLANT_NOTE_LENGTH,
  type PlantEdits,
} from '@hiking/domain/plant';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../../navigation/routes';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { Button, FormTextField, Screen, useOverlays } from '../../../ui';
import type { LocalPlant } from '../storage/tables';
import { useGetPlantTitle } from '../use-plant-title';
import { PlantLoader } from './PlantLoader';

function usePlantForm({ id, customName, note }: LocalPlant) {
  const { t } = useTranslation('plants');
  const navigation = useNavigation();
  const { repository } = useAccountRuntime().plants;
  const { requestConfirmation, showError } = useOverlays();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { customName, note },
    resolver: valibotResolver(plantEditsSchema),
  });
  const { dirtyFields, isDirty, isSubmitSuccessful, isSubmitting } = formState;

  usePreventRemove(isDirty && !isSubmitSuccessful, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('edit.discardTitle'),
      confirmLabel: t('discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (isSubmitSuccessful) navigation.goBack();
  }, [isSubmitSuccessful, navigation]);

  /** Stores only the changed fields, so that another phone's edit of the other one survives. */
  async function saveEdits(values: PlantEdits): Promise<void> {
    if (!isDirty) return;
    await repository.editPlant(id, {
      ...(dirtyFields.customName && { customName: values.customName }),
      ...(dirtyFields.note && { note: values.note }),
    });
  }

  return { control, isSubmitting, submitForm: () => handleSubmit(saveEdits)().catch(showError) };
}

function PlantEdit({ plant }: { plant: LocalPlant }) {
  const { t } = useTranslation(['plants', 'common']);
  const { control, isSubmitting, submitForm } = usePlantForm(plant);
  const defaultTitle = useGetPlantTitle()({ ...plant, customName: '' });

  return (
    <Screen
      title={t('edit.title')}
      footer={
        <Button label={t('common:actions.save')} isLoading={isSubmitting} onPress={submitForm} />
      }
    >
      <FormTextField
        control={control}
        name="customName"
        label={t('edit.name')}
        hint={t('edit.nameHint')}
        placeholder={defaultTitle}
        returnKeyType="done"
        invalidMessage={t('edit.tooLong', { maxLength: MAX_PLANT_NAME_LENGTH })}
      />
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('edit.note')}
        placeholder={t('edit.notePlaceholder')}
        invalidMessage={t('edit.tooLong', { maxLength: MAX_PLANT_NOTE_LENGTH })}
      />
    </Screen>
  );
}

export function PlantEditScreen({ route }: RootScreenProps<'PlantEdit'>) {
  return <PlantLoader plantId={route.params.plantId} Content={PlantEdit} />;
}
