import {
  MAX_MEETING_POINT_LENGTH,
  MAX_MEETUP_DESCRIPTION_LENGTH,
  MAX_MEETUP_TITLE_LENGTH,
} from '@hiking/api/meetups';
import { useTranslation } from 'react-i18next';
import { Divider, FormTextField } from '../../../ui';
import { CapacityField } from './CapacityField';
import { MountainField, PinField, TrailField } from './location-fields';
import type { PickerName } from './location-pickers';
import { StartFields } from './StartFields';
import type { MeetupFormState } from './use-meetup-form';

interface MeetupFieldsProps {
  form: MeetupFormState;
  onOpenPicker: (pickerName: PickerName) => void;
}

export function MeetupFields({ form, onOpenPicker }: MeetupFieldsProps) {
  const { t } = useTranslation('meetups');
  const { control, mountain } = form;

  return (
    <>
      <MountainField form={form} onPress={() => onOpenPicker('mountain')} />
      <StartFields form={form} />
      <CapacityField form={form} />
      <Divider />
      <FormTextField
        control={control}
        name="title"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        invalidMessage={t('form.tooLong', { maxLength: MAX_MEETUP_TITLE_LENGTH })}
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="description"
        multiline
        label={t('form.description')}
        placeholder={t('form.descriptionPlaceholder')}
        invalidMessage={t('form.tooLong', { maxLength: MAX_MEETUP_DESCRIPTION_LENGTH })}
      />
      {mountain && mountain.trailCount > 0 && (
        <TrailField form={form} onPress={() => onOpenPicker('trail')} />
      )}
      <FormTextField
        control={control}
        name="meetingPoint"
        label={t('form.meetingPoint')}
        placeholder={t('form.meetingPointPlaceholder')}
        invalidMessage={t('form.tooLong', { maxLength: MAX_MEETING_POINT_LENGTH })}
        returnKeyType="done"
      />
      {mountain && <PinField form={form} onPress={() => onOpenPicker('pin')} />}
    </>
  );
}
