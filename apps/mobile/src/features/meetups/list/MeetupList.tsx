import { NEARBY_RADIUS_M } from '@hiking/api/meetups';
import type { LatLon } from '@hiking/domain/geo';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormatter } from '../../../i18n';
import {
  EmptyState,
  ErrorNotice,
  ErrorState,
  OfflineBanner,
  spacing,
  useIsOnline,
} from '../../../ui';
import { CrewIllustration } from '../../crew/start/CrewIllustration';
import { useMeetupList, type MeetupFilter } from '../queries';
import { MeetupCard, MeetupCardSkeleton } from './MeetupCard';

interface MeetupListProps {
  filter: MeetupFilter;
  /** Set for the nearby list. */
  userPosition?: LatLon;
}

function EmptyList({ filter: { scope, mountainId }, userPosition }: MeetupListProps) {
  const { t } = useTranslation('meetups');
  const navigation = useNavigation();
  const distance = useFormatter().formatDistance(NEARBY_RADIUS_M);
  const listName = userPosition ? 'nearby' : scope;

  return (
    <EmptyState
      illustration={<CrewIllustration />}
      title={t(`list.empty.${listName}.title`)}
      message={t(`list.empty.${listName}.message`, { distance })}
      action={{
        label: t('form.create'),
        onPress: () => navigation.navigate('NewMeetup', { mountainId }),
      }}
    />
  );
}

export function MeetupList({ filter, userPosition }: MeetupListProps) {
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { meetups, query } = useMeetupList(filter);
  const { error, isFetchNextPageError, fetchNextPage, refetch } = query;
  const pullRefresh = useMutation({ mutationFn: () => refetch() });

  function renderPlaceholder() {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (query.isSuccess) return <EmptyList filter={filter} userPosition={userPosition} />;
    return (
      <View>
        <MeetupCardSkeleton />
        <MeetupCardSkeleton />
      </View>
    );
  }

  function renderFooter() {
    if (isFetchNextPageError) return <ErrorNotice error={error} onRetry={fetchNextPage} />;
    return query.isFetchingNextPage ? <MeetupCardSkeleton /> : null;
  }

  return (
    <FlashList
      data={meetups}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <MeetupCard meetup={item} userPosition={userPosition} />}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={pullRefresh.isPending}
      onRefresh={pullRefresh.mutate}
      onEndReachedThreshold={2}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetchingNextPage && !isFetchNextPageError)
          void fetchNextPage();
      }}
      contentContainerStyle={{
        flexGrow: 1,
        paddingHorizontal: spacing.lg,
        paddingBottom: insets.bottom + spacing.sm,
      }}
      ListHeaderComponent={
        error && !isFetchNextPageError && meetups.length > 0 ? (
          <View style={styles.header}>
            {isOnline ? <ErrorNotice error={error} onRetry={refetch} /> : <OfflineBanner />}
          </View>
        ) : null
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={renderFooter()}
    />
  );
}

const styles = StyleSheet.create({ header: { marginBottom: spacing.md } });
