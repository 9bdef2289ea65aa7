import { UNIT_SYSTEMS } from '@hiking/domain/locale';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, SegmentedControl, spacing, Text } from '../../ui';
import { LANGUAGE_OPTIONS } from '../preferences/language-names';
import { THEME_PREFERENCES } from '../preferences/preference-store';
import { usePreferences, useUpdatePreferences } from '../preferences/use-preferences';
import { SettingsSection } from './SettingsSection';

export function PreferenceSection() {
  const { t } = useTranslation('settings');
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();

  return (
    <SettingsSection title={t('display')}>
      <PreferenceRow
        label={t('language')}
        options={LANGUAGE_OPTIONS}
        value={preferences.language}
        onChange={(language) => updatePreferences({ language })}
      />
      <PreferenceRow
        label={t('units.label')}
        options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`units.${value}`) }))}
        value={preferences.units}
        onChange={(units) => updatePreferences({ units })}
      />
      <PreferenceRow
        label={t('theme.label')}
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`theme.${value}`) }))}
        value={preferences.theme}
        onChange={(theme) => updatePreferences({ theme })}
      />
    </SettingsSection>
  );
}

function PreferenceRow<Value extends string>(
  controlProps: ComponentProps<typeof SegmentedControl<Value>>,
) {
  return (
    <Column gap="sm" style={styles.row}>
      <Text variant="rowTitle" weight="semiBold">
        {controlProps.label}
      </Text>
      <SegmentedControl {...controlProps} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
