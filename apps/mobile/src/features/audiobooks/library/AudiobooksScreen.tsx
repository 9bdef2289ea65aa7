import { STORY_CATEGORIES, type StoryCategory } from '@hiking/domain/audiobook';
import type { Language } from '@hiking/domain/locale';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../i18n';
import { Chip, Row, Screen, spacing, Text, useOverlays } from '../../../ui';
import { HorizontalList } from '../../catalog/HorizontalList';
import { LANGUAGE_NAMES, LANGUAGE_OPTIONS } from '../../preferences/language-names';
import { useOpenEdition } from '../use-audiobooks';
import { FeaturedStoryCard, StoryCard } from './StoryCards';
import { useLibrary } from './use-library';

const CATEGORY_FILTERS = ['all', ...STORY_CATEGORIES] as const;

export function AudiobooksScreen() {
  const { t } = useTranslation('audiobooks');
  const appLanguage = useFormatter().language;
  const [language, setLanguage] = useState(useOpenEdition()?.language ?? appLanguage);
  const [category, setCategory] = useState<StoryCategory | 'all'>('all');
  const { items, featuredItem } = useLibrary(language);
  const visibleItems = items.filter((item) => category === 'all' || item.category === category);

  return (
    <Screen title={t('title')}>
      {featuredItem && <FeaturedStoryCard item={featuredItem} />}
      <View>
        <HorizontalList>
          <LanguageFilter language={language} onChange={setLanguage} />
          {CATEGORY_FILTERS.map((filter) => (
            <Chip
              key={filter}
              label={t(`categories.${filter}`)}
              isSelected={filter === category}
              onPress={() => setCategory(filter)}
            />
          ))}
        </HorizontalList>
      </View>
      <Row canWrap align="flex-start" justify="space-between" style={styles.grid}>
        {visibleItems.map((item) => (
          <StoryCard key={item.storyId} item={item} />
        ))}
      </Row>
      <Text variant="label" color="textSecondary">
        {t('library.footnote')}
      </Text>
    </Screen>
  );
}

function LanguageFilter({
  language,
  onChange,
}: {
  language: Language;
  onChange: (language: Language) => void;
}) {
  const { t } = useTranslation('audiobooks');
  const { showActionSheet } = useOverlays();
  const actions = LANGUAGE_OPTIONS.map(({ value, label }) => ({
    label,
    isSelected: value === language,
    onPress: () => onChange(value),
  }));

  return (
    <Chip
      hasMenu
      icon={Languages}
      label={LANGUAGE_NAMES[language]}
      onPress={() => showActionSheet({ title: t('library.language'), actions })}
    />
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: spacing.xl },
});
