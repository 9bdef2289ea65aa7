import { isRoute, type HikeRecord } from '@hiking/domain/record';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RootScreenProps } from '../../navigation/routes';
import { ErrorState, radii, Screen, SegmentedControl, Skeleton, spacing } from '../../ui';
import { RecordLoader } from '../records/summary/RecordLoader';
import { useRecordSummits } from '../records/summary/use-record-summits';
import { useRecordTrack } from '../records/summary/use-record-track';
import { CardPane } from './CardPane';
import type { ImageSettings } from './ImageOptions';
import { ProofPane } from './ProofPane';
import type { ProofDraft } from './ProofPreview';
import { selectSharedTrack } from './shared-hike';
import { SharePane } from './SharePane';
import { VideoPane } from './VideoPane';

const TABS = ['card', 'proof', 'video'] as const;
const DEFAULT_SETTINGS: ImageSettings = { format: 'post', areEndsHidden: true };

function ShareRecord({ record }: { record: HikeRecord }) {
  const { t } = useTranslation(['sharing', 'common']);
  const [tab, setTab] = useState<(typeof TABS)[number]>('card');
  const [settings, setSettings] = useState(DEFAULT_SETTINGS);
  const [draft, setDraft] = useState<ProofDraft | null>(null);
  const [summit] = useRecordSummits(record);
  const { data: track, error, refetch } = useRecordTrack(record);
  const { areEndsHidden } = settings;
  const sharedTrack = useMemo(
    () => track && selectSharedTrack(track, areEndsHidden),
    [track, areEndsHidden],
  );

  function renderPane() {
    if (tab === 'video') return <VideoPane record={record} />;
    if (sharedTrack === undefined) {
      return (
        <SharePane>
          {error ? (
            <ErrorState error={error} onRetry={refetch} />
          ) : (
            <Skeleton height={400} radius={radii.card} />
          )}
        </SharePane>
      );
    }
    const props = {
      hike: { ...sharedTrack, record, summit },
      settings,
      onChangeSettings: setSettings,
    };
    return tab === 'card' ? (
      <CardPane {...props} />
    ) : (
      <ProofPane {...props} draft={draft} setDraft={setDraft} />
    );
  }

  return (
    <Screen title={t('common:actions.share')} isScrollable={false}>
      {/* A route was not hiked, so it has no proof photo and no video. */}
      {!isRoute(record) && (
        <View style={styles.tabs}>
          <SegmentedControl
            label={t('tabs.label')}
            options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        </View>
      )}
      {renderPane()}
    </Screen>
  );
}

export function ShareRecordScreen({ route }: RootScreenProps<'ShareRecord'>) {
  return <RecordLoader recordId={route.params.recordId} Content={ShareRecord} />;
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: spacing.lg } });
