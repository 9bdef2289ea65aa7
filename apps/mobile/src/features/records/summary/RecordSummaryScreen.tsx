import { isRoute, type HikeRecord } from '@hiking/domain/record';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Navigation from 'lucide-react-native/icons/navigation';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { RootScreenProps } from '../../../navigation/routes';
import {
  Button,
  ErrorNotice,
  HeroScreen,
  IconButton,
  Row,
  Skeleton,
  useHasLargeText,
} from '../../../ui';
import { ElevationChart } from '../../../ui/chart/ElevationChart';
import { GallerySection } from '../../gallery/GallerySection';
import { BadgeCelebration } from '../../missions/BadgeCelebration';
import { LocationNotice } from '../../permissions';
import { HikePlantsRow } from '../../plants/collection/HikePlantsRow';
import { StartRecordingButton } from '../../recording/StartRecordingButton';
import { VideoCard } from '../../video/VideoCard';
import { BackupFailureNotice } from '../BackupStatus';
import { useRecordActions } from '../use-record-actions';
import { ExcludedParts } from './ExcludedParts';
import { DetailFigures, MainFigures } from './RecordFigures';
import { RecordHeading } from './RecordHeading';
import { RecordHero } from './RecordHero';
import { RecordLoader } from './RecordLoader';
import { SummitCard } from './SummitCard';
import { useRecordTrack, type RecordTrack } from './use-record-track';
import { useViewActions } from './use-view-actions';
import { HeroViewButtons, InlineViewButtons } from './ViewButtons';

const HERO_FRACTION_OF_WINDOW = 0.35;
/** On a lower hero, buttons would cover the route. */
const MIN_HERO_HEIGHT_FOR_BUTTONS = 260;
const CHART_HEIGHT = 120;

function RecordFooter({ record, track }: { record: HikeRecord; track: RecordTrack | undefined }) {
  const { t } = useTranslation(['records', 'common']);
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const polyline = track?.polyline ?? [];
  return (
    <>
      <LocationNotice />
      <Row gap="sm">
        <StartRecordingButton
          flex={1}
          variant="secondary"
          icon={hasLargeText ? undefined : Navigation}
          isDisabled={polyline.length < 2}
          label={t(isRoute(record) ? 'actions.follow' : 'actions.followAgain')}
          route={{ name: record.title, trailId: record.trailId, polyline }}
        />
        <Button
          flex={3}
          icon={hasLargeText ? undefined : Share}
          label={t('common:actions.share')}
          onPress={() => navigation.navigate('ShareRecord', { recordId: record.id })}
        />
      </Row>
    </>
  );
}

function RecordSummary({ record }: { record: HikeRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height: windowHeight } = useWindowDimensions();
  const { renameRecord, showRecordMenu } = useRecordActions(record, () => navigation.goBack());
  const { data: track, error, isPending, isPlaceholderData, refetch } = useRecordTrack(record);
  const viewActions = useViewActions(record, track);
  const heroHeight = Math.round(windowHeight * HERO_FRACTION_OF_WINDOW);
  const hasHeroButtons = !useHasLargeText() && heroHeight >= MIN_HERO_HEIGHT_FOR_BUTTONS;

  return (
    <HeroScreen
      title={record.title}
      hero={
        <RecordHero record={record} track={track}>
          {hasHeroButtons && <HeroViewButtons {...viewActions} />}
        </RecordHero>
      }
      heroHeight={heroHeight}
      actions={
        <IconButton
          variant="floating"
          icon={Ellipsis}
          label={t('actions.more')}
          onPress={showRecordMenu}
        />
      }
      footer={<RecordFooter record={record} track={track} />}
    >
      <RecordHeading record={record} onRename={renameRecord} />
      <BackupFailureNotice recordId={record.id} />
      <MainFigures record={record} />
      {!hasHeroButtons && <InlineViewButtons {...viewActions} />}
      <SummitCard record={record} />
      {/* Its animation plays once, so it precedes the chart, which would push it off the screen. */}
      <BadgeCelebration recordId={record.id} />
      {isPending && <Skeleton height={CHART_HEIGHT} />}
      {error && <ErrorNotice error={error} onRetry={refetch} />}
      {track && track.profile.length > 1 && (
        <ElevationChart
          profile={track.profile}
          color={isRoute(record) ? 'route' : 'primary'}
          height={CHART_HEIGHT}
        />
      )}
      <HikePlantsRow recordId={record.id} />
      <VideoCard record={record} />
      <GallerySection recordId={record.id} />
      <DetailFigures record={record} />
      <ExcludedParts
        record={record}
        parts={track?.excludedParts ?? []}
        isOutdated={isPlaceholderData}
      />
    </HeroScreen>
  );
}

export function RecordSummaryScreen({ route }: RootScreenProps<'RecordSummary'>) {
  return <RecordLoader recordId={route.params.recordId} Content={RecordSummary} />;
}
