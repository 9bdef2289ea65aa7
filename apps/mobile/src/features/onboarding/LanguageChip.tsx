import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { Chip, useOverlays } from '../../ui';
import { LANGUAGE_NAMES, LANGUAGE_OPTIONS } from '../preferences/language-names';
import { usePreferences, useUpdatePreferences } from '../preferences/use-preferences';

export function LanguageChip({ variant }: { variant?: 'floating' }) {
  const { t } = useTranslation('settings');
  const { language } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const { showActionSheet } = useOverlays();
  const actions = LANGUAGE_OPTIONS.map(({ value, label }) => ({
    label,
    isSelected: value === language,
    onPress: () => updatePreferences({ language: value }),
  }));

  return (
    <Chip
      variant={variant}
      icon={Globe}
      label={LANGUAGE_NAMES[language]}
      hasMenu
      onPress={() => showActionSheet({ title: t('language'), actions })}
    />
  );
}
