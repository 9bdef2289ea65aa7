import { MAX_MEETUP_CAPACITY } from '@hiking/api/meetups';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, IconButton, Row, Text } from '../../../ui';
import type { MeetupFormState } from './use-meetup-form';

export function CapacityField({ form: { control, minCapacity } }: { form: MeetupFormState }) {
  const { t } = useTranslation('meetups');
  const { value, onChange } = useController({ control, name: 'capacity' }).field;

  return (
    <Row role="group" aria-label={t('form.capacity')} gap="sm">
      <Column flex={1}>
        <Text variant="control">{t('form.capacity')}</Text>
        <Text variant="label" color="textSecondary">
          {t('form.capacityHint')}
        </Text>
      </Column>
      <IconButton
        icon={Minus}
        variant="muted"
        label={t('form.decrease')}
        isDisabled={value <= minCapacity}
        onPress={() => onChange(value - 1)}
      />
      <Text aria-live="polite" variant="rowTitle" align="center" isTabular style={styles.value}>
        {t('hikerCount', { count: value })}
      </Text>
      <IconButton
        icon={Plus}
        variant="muted"
        label={t('form.increase')}
        isDisabled={value >= MAX_MEETUP_CAPACITY}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 72 } });
