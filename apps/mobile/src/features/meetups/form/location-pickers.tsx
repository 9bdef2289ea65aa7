import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen } from '../../../ui';
import { SelectableTrailList } from '../../catalog/SelectableTrailList';
import { MountainPicker } from '../../search/MountainPicker';
import { MeetingPointMap } from '../map/MeetingPointMap';
import type { MeetupFormState } from './use-meetup-form';

interface PickerPageProps {
  form: MeetupFormState;
  onClose: () => void;
}

function MountainPage({ form, onClose }: PickerPageProps) {
  const { t } = useTranslation('meetups');
  return (
    <Screen title={t('form.chooseMountain')}>
      <MountainPicker
        label={t('form.searchMountains')}
        onSelect={(mountain) => {
          form.selectMountain(mountain);
          onClose();
        }}
      />
    </Screen>
  );
}

function TrailPage({ form, onClose }: PickerPageProps) {
  const { t } = useTranslation('meetups');
  return (
    <Screen title={t('form.chooseTrail')}>
      {form.mountain && (
        <SelectableTrailList
          mountainId={form.mountain.id}
          onSelect={(trail) => {
            form.selectTrail(trail);
            onClose();
          }}
        />
      )}
    </Screen>
  );
}

/** The pin starts at the trailhead, when a trail is chosen. */
function PinPage({ form: { control, mountain, trail }, onClose }: PickerPageProps) {
  const { t } = useTranslation('meetups');
  const { field } = useController({ control, name: 'meetingPosition' });
  const [position, setPosition] = useState(field.value ?? trail?.trailhead ?? null);

  function confirmPosition(): void {
    field.onChange(position);
    onClose();
  }

  return (
    <Screen
      title={t('detail.meetingPoint')}
      isScrollable={false}
      footer={
        <>
          <Notice icon={MapPin} message={t('form.pinHint')} />
          <Button
            label={t('form.confirmPin')}
            isDisabled={position === null}
            onPress={confirmPosition}
          />
        </>
      }
    >
      {mountain && (
        <MeetingPointMap
          mountain={mountain}
          trail={trail}
          position={position}
          onSelect={({ lat, lon }) => setPosition({ lat, lon })}
        />
      )}
    </Screen>
  );
}

export const PICKER_PAGES = { mountain: MountainPage, trail: TrailPage, pin: PinPage };
export type PickerName = keyof typeof PICKER_PAGES;
