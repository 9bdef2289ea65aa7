import { Divider } from '../../../ui';
import { CapacityField } from './CapacityField';
import { MountainField, PinField, TrailField } from './location-fields';
import type { PickerName } from './location-pickers';
import { MeetupTextField } from './MeetupTextField';
import { StartFields } from './StartFields';
import type { MeetupFormState } from './use-meetup-form';

interface MeetupFieldsProps {
  form: MeetupFormState;
  onOpenPicker: (pickerName: PickerName) => void;
}

export function MeetupFields({ form, onOpenPicker }: MeetupFieldsProps) {
  const { mountain } = form;

  return (
    <>
      <MountainField form={form} onPress={() => onOpenPicker('mountain')} />
      <StartFields form={form} />
      <CapacityField form={form} />
      <Divider />
      <MeetupTextField form={form} name="title" />
      <MeetupTextField form={form} name="description" />
      {mountain && mountain.trailCount > 0 && (
        <TrailField form={form} onPress={() => onOpenPicker('trail')} />
      )}
      <MeetupTextField form={form} name="meetingPoint" />
      {mountain && <PinField form={form} onPress={() => onOpenPicker('pin')} />}
    </>
  );
}
