import {
  MAX_MEETING_POINT_LENGTH,
  MAX_MEETUP_DESCRIPTION_LENGTH,
  MAX_MEETUP_TITLE_LENGTH,
} from '@hiking/api/meetups';
import { containsProhibitedText } from '@hiking/domain/moderation';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../ui';
import type { MeetupFormState } from './use-meetup-form';

const MAX_LENGTH_BY_FIELD = {
  title: MAX_MEETUP_TITLE_LENGTH,
  description: MAX_MEETUP_DESCRIPTION_LENGTH,
  meetingPoint: MAX_MEETING_POINT_LENGTH,
};

interface MeetupTextFieldProps {
  form: MeetupFormState;
  name: keyof typeof MAX_LENGTH_BY_FIELD;
}

/** Also marks text that the server's content filter would refuse. */
export function MeetupTextField({ form: { control }, name }: MeetupTextFieldProps) {
  const { t } = useTranslation(['meetups', 'messages']);
  const isProhibited = containsProhibitedText(useWatch({ control, name }));
  const isMultiline = name === 'description';

  return (
    <FormTextField
      control={control}
      name={name}
      label={t(`form.${name}`)}
      placeholder={t(`form.${name}Placeholder`)}
      invalidMessage={t('form.tooLong', { maxLength: MAX_LENGTH_BY_FIELD[name] })}
      errorMessage={isProhibited ? t('messages:composer.prohibited') : undefined}
      multiline={isMultiline}
      returnKeyType={isMultiline ? 'default' : 'done'}
    />
  );
}
