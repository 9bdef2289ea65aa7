import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatter } from '../../../i18n';
import type { RootScreenProps } from '../../../navigation/routes';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import {
  Button,
  IconButton,
  ListGroup,
  ListRow,
  Text,
  useOverlays,
  type Action,
} from '../../../ui';
import { useQuota } from '../../quota/use-quota';
import { useHikes } from '../../records/use-hikes';
import type { LocalPlant } from '../storage/tables';
import { usePlantMenu } from '../use-plant-menu';
import { PlantLayout } from './PlantLayout';
import { PlantLoader } from './PlantLoader';

/** When and on which hike the plant was found, and the user's note. */
function ObservationDetails({ plant }: { plant: LocalPlant }) {
  const { t } = useTranslation('plants');
  const navigation = useNavigation();
  const { formatFullDate } = useFormatter();
  const hike = useHikes().find(({ id }) => id === plant.recordId);
  const hasUnsentWrites = useStore(useAccountRuntime().outbox.store, ({ entries }) =>
    entries.some(({ subjectId }) => subjectId === plant.id),
  );
  const isBackedUp = plant.status === 'identified' && !hasUnsentWrites;

  return (
    <ListGroup>
      <ListRow
        icon={Calendar}
        title={formatFullDate(plant.createdAt)}
        subtitle={t(isBackedUp ? 'details.backedUp' : 'details.notBackedUp')}
      />
      {hike && (
        <ListRow
          icon={Route}
          title={hike.title}
          subtitle={t('details.foundOnHike')}
          onPress={() => navigation.navigate('RecordSummary', { recordId: hike.id }, { pop: true })}
        />
      )}
      <ListRow
        icon={Pencil}
        title={t(plant.note === '' ? 'details.addNote' : 'edit.note')}
        onPress={() => navigation.navigate('PlantEdit', { plantId: plant.id })}
      >
        {plant.note !== '' && <Text color="textSecondary">{plant.note}</Text>}
      </ListRow>
    </ListGroup>
  );
}

function useFooterAction({ id, status }: LocalPlant): Action | null {
  const { t } = useTranslation(['plants', 'common']);
  const { repository } = useAccountRuntime().plants;
  const { showError } = useOverlays();
  const { isExhausted, openPaywall } = useQuota('plant');

  if (status === 'identified' || status === 'waiting') return null;
  if (isExhausted) return { label: t('actions.getUnlimitedScans'), onPress: openPaywall };
  return {
    label: t('common:actions.retry'),
    onPress: () => repository.queueIdentification(id).catch(showError),
  };
}

function PlantDetail({ plant }: { plant: LocalPlant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showPlantMenu = usePlantMenu(plant, () => navigation.goBack());
  const footerAction = useFooterAction(plant);

  return (
    <PlantLayout
      plant={plant}
      actions={
        <IconButton
          variant="floating"
          icon={Ellipsis}
          label={t('actions.more')}
          onPress={showPlantMenu}
        />
      }
      footer={footerAction && <Button {...footerAction} />}
    >
      <ObservationDetails plant={plant} />
    </PlantLayout>
  );
}

export function PlantDetailScreen({ route }: RootScreenProps<'PlantDetail'>) {
  return <PlantLoader plantId={route.params.plantId} Content={PlantDetail} />;
}
