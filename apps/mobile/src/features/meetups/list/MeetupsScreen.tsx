import { getAreaCenter } from '@hiking/domain/weather';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { RootScreenProps } from '../../../navigation/routes';
import {
  Button,
  EmptyState,
  IconButton,
  LocationIllustration,
  Screen,
  SegmentedControl,
  spacing,
  useHasLargeText,
} from '../../../ui';
import { useMountain } from '../../catalog/hooks';
import { useCatalogText } from '../../catalog/use-catalog-text';
import { useUserPosition } from '../../catalog/use-user-position';
import { LocationExplainer, usePermission } from '../../permissions';
import { MeetupList } from './MeetupList';

const TABS = ['upcoming', 'nearby', 'mine', 'past'] as const;

function NearbyMeetupList() {
  const { t } = useTranslation('meetups');
  const { isGranted } = usePermission('location');
  const position = useUserPosition();

  // The server receives only the center of an area about 10 km wide.
  if (position)
    return (
      <MeetupList
        filter={{ scope: 'upcoming', ...getAreaCenter(position) }}
        userPosition={position}
      />
    );
  return (
    <ScrollView contentContainerStyle={styles.placeholder}>
      {isGranted ? (
        <EmptyState
          illustration={<LocationIllustration />}
          title={t('list.locating.title')}
          message={t('list.locating.message')}
        />
      ) : (
        <LocationExplainer message={t('list.locationRequired')} />
      )}
    </ScrollView>
  );
}

function TabbedMeetupLists() {
  const { t } = useTranslation('meetups');
  const [tab, setTab] = useState<(typeof TABS)[number]>('upcoming');
  const options = TABS.map((value) => ({ value, label: t(`list.tabs.${value}`) }));

  return (
    <>
      <View style={styles.tabs}>
        <SegmentedControl label={t('list.label')} options={options} value={tab} onChange={setTab} />
      </View>
      {tab === 'nearby' ? <NearbyMeetupList /> : <MeetupList key={tab} filter={{ scope: tab }} />}
    </>
  );
}

/** With `mountainId`, it lists only the upcoming meetups on that mountain. */
export function MeetupsScreen({ navigation, route }: RootScreenProps<'Meetups'>) {
  const { t } = useTranslation('meetups');
  const { formatName } = useCatalogText();
  const mountainId = route.params?.mountainId;
  const mountain = useMountain(mountainId ?? '');
  const hasLargeText = useHasLargeText();
  const createAction = {
    icon: Plus,
    label: t('create'),
    style: styles.createButton,
    onPress: () => navigation.navigate('NewMeetup', { mountainId }),
  };

  return (
    <Screen
      title={t('title')}
      subtitle={mountain && formatName(mountain)}
      isScrollable={false}
      actions={
        hasLargeText ? (
          <IconButton {...createAction} variant="accent" />
        ) : (
          <Button {...createAction} size="small" />
        )
      }
    >
      {mountainId === undefined ? (
        <TabbedMeetupLists />
      ) : (
        <MeetupList filter={{ scope: 'upcoming', mountainId }} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingTop: spacing.xs, paddingBottom: spacing.md, paddingHorizontal: spacing.lg },
  placeholder: { flexGrow: 1, padding: spacing.lg },
  createButton: { marginRight: spacing.md },
});
