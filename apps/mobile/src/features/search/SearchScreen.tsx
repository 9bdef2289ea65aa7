import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  BackButton,
  Column,
  createThemedStyles,
  ErrorNotice,
  OfflineBanner,
  SectionHeader,
  SkeletonList,
  spacing,
} from '../../ui';
import { TrailRow } from '../catalog/TrailRow';
import { useCatalogText } from '../catalog/use-catalog-text';
import { useOpenMountain } from '../catalog/use-open-mountain';
import { MountainResults } from './MountainResults';
import { SearchField } from './SearchField';
import { useTrailSearch } from './use-search-results';

export function SearchScreen() {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const openMountain = useOpenMountain();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const trailSearch = useTrailSearch(query);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <SearchField
          label={t('placeholder')}
          value={text}
          onChange={setText}
          leading={<BackButton />}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <OfflineBanner message={t('trailsOffline')} />
        <MountainResults
          query={query}
          hasOtherResults={trailSearch.isLoading || trailSearch.results.length > 0}
          onSelect={openMountain}
          onClearQuery={() => setText('')}
        />
        <TrailResults {...trailSearch} />
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

function TrailResults({ results, isLoading, error, refetch }: ReturnType<typeof useTrailSearch>) {
  const { t } = useTranslation('search');
  const { formatName } = useCatalogText();

  if (error) return <ErrorNotice error={error} onRetry={refetch} />;
  if (isLoading) return <SkeletonList rowCount={1} />;
  if (results.length === 0) return null;
  return (
    <Column>
      <SectionHeader title={t('trails')} />
      {results.map(({ trail, mountain }) => (
        <TrailRow key={trail.id} trail={trail} mountainName={formatName(mountain)} />
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
}));
