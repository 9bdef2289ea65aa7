import type { Meetup } from '@hiking/api/meetups';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Column, FieldError, Notice, Screen, useOverlays } from '../../../ui';
import { PICKER_PAGES, type PickerName } from './location-pickers';
import { MeetupFields } from './MeetupFields';
import { useMeetupForm, type MeetupFormOptions } from './use-meetup-form';

function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation('meetups');
  const { requestConfirmation } = useOverlays();
  return () =>
    requestConfirmation({
      title: t('form.discard.title'),
      message: t('form.discard.message'),
      confirmLabel: t('form.discard.confirm'),
      cancelLabel: t('form.discard.cancel'),
      isDestructive: true,
    });
}

/** A picker covers the form instead of replacing it, and going back closes the picker first. */
export function MeetupForm({
  onSaved,
  ...options
}: MeetupFormOptions & { onSaved: (meetup: Meetup) => void }) {
  const { t } = useTranslation('meetups');
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const form = useMeetupForm(options);
  const [pickerName, setPickerName] = useState<PickerName | null>(null);
  const PickerPage = pickerName && PICKER_PAGES[pickerName];
  const { savedMeetup } = form;
  const isEditing = options.meetup !== undefined;

  usePreventRemove(!savedMeetup && (form.isDirty || pickerName !== null), async ({ data }) => {
    if (pickerName !== null) setPickerName(null);
    else if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  // onSaved navigates, so it must follow the render that disables usePreventRemove.
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (savedMeetup) handleSaved(savedMeetup);
  }, [savedMeetup]);

  return (
    <>
      <Column flex={1} aria-hidden={pickerName !== null}>
        <Screen
          title={t(isEditing ? 'form.editTitle' : 'create')}
          footer={
            <>
              {form.isRejected && <FieldError message={t('form.invalid')} />}
              <Button
                label={t(isEditing ? 'form.save' : 'form.create')}
                isLoading={form.isSaving}
                onPress={form.saveMeetup}
              />
            </>
          }
        >
          <MeetupFields form={form} onOpenPicker={setPickerName} />
          <Notice icon={Info} message={t(isEditing ? 'form.editNotice' : 'form.visibility')} />
        </Screen>
      </Column>
      {PickerPage && (
        <View style={StyleSheet.absoluteFill}>
          <PickerPage form={form} onClose={() => setPickerName(null)} />
        </View>
      )}
    </>
  );
}
