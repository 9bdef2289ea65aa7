import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../../navigation/routes';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { Button, CloseButton, Row, useOverlays } from '../../../ui';
import { useQuota } from '../../quota/use-quota';
import { ScansLeftPill } from '../ScansLeftPill';
import type { LocalPlant } from '../storage/tables';
import { useOpenScanner } from '../use-open-scanner';
import { PlantLayout } from './PlantLayout';
import { PlantLoader } from './PlantLoader';

/** Deletes a draft when its screen closes. A result is lost only after Retake or a confirmation. */
function useDraftDiscard({ id, isDraft }: LocalPlant): void {
  const { t } = useTranslation('plants');
  const navigation = useNavigation();
  const { repository } = useAccountRuntime().plants;
  const { requestConfirmation, showError } = useOverlays();

  async function closeScreen(action: NavigationAction): Promise<void> {
    // The draft may have been saved since the latest render.
    const plant = await repository.findPlant(id);
    if (plant?.isDraft && plant.status === 'identified' && action.type !== 'REPLACE') {
      const isConfirmed = await requestConfirmation({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    navigation.dispatch(action);
    if (plant?.isDraft) await repository.deletePlant(id);
  }

  usePreventRemove(isDraft, ({ data }) => void closeScreen(data.action).catch(showError));
}

/** Opens the paywall once when the server refuses the scan at the free limit. */
function usePaywallAtLimit({ status }: LocalPlant): void {
  const { openPaywall } = useQuota('plant');
  const hasOpenedRef = useRef(false);
  useEffect(() => {
    if (status !== 'limitReached' || hasOpenedRef.current) return;
    hasOpenedRef.current = true;
    openPaywall();
  }, [status, openPaywall]);
}

function ResultActions({ plant }: { plant: LocalPlant }) {
  const { t } = useTranslation(['plants', 'common']);
  const navigation = useNavigation();
  const { repository } = useAccountRuntime().plants;
  const { showError, showToast } = useOverlays();
  const openScanner = useOpenScanner({ isReplacing: true });
  const [isSaving, setIsSaving] = useState(false);

  async function saveDraft(): Promise<void> {
    setIsSaving(true);
    try {
      await repository.saveDraft(plant.id);
      showToast({ tone: 'success', message: t('saved') });
      navigation.goBack();
    } catch (error) {
      showError(error);
      setIsSaving(false);
    }
  }

  const { status, isDraft } = plant;
  if (status === 'identified' && (isDraft || isSaving)) {
    return (
      <Row gap="sm" align="stretch">
        <Button
          variant="secondary"
          icon={Camera}
          label={t('actions.retake')}
          onPress={openScanner}
        />
        <Button flex={1} label={t('actions.save')} isLoading={isSaving} onPress={saveDraft} />
      </Row>
    );
  }
  if (status === 'identifying' || status === 'unavailable') {
    return (
      <Button
        variant="secondary"
        label={t('actions.identifyLater')}
        isLoading={isSaving}
        onPress={saveDraft}
      />
    );
  }
  if (status === 'unidentified' || status === 'invalidPhoto') {
    return <Button icon={Camera} label={t('actions.tryAnotherPhoto')} onPress={openScanner} />;
  }
  return (
    <Row gap="sm" align="stretch">
      <Button
        variant="secondary"
        icon={Camera}
        label={t('actions.scanAnother')}
        onPress={openScanner}
      />
      <Button flex={1} label={t('common:actions.done')} onPress={() => navigation.goBack()} />
    </Row>
  );
}

function PlantResult({ plant }: { plant: LocalPlant }) {
  useDraftDiscard(plant);
  usePaywallAtLimit(plant);
  return (
    <PlantLayout
      plant={plant}
      leading={<CloseButton variant="floating" />}
      actions={<ScansLeftPill />}
      footer={<ResultActions plant={plant} />}
    />
  );
}

export function PlantResultScreen({ route }: RootScreenProps<'PlantResult'>) {
  return <PlantLoader plantId={route.params.plantId} Content={PlantResult} />;
}
