import { useTranslation } from 'react-i18next';
import { MenuButton, Screen, SkeletonList } from '../../ui';
import { useCrewState } from './hooks';
import { LiveCrewView } from './live/LiveCrewView';
import { CrewStartView } from './start/CrewStartView';

export function CrewScreen() {
  const { t } = useTranslation();
  const { isLoaded, snapshot } = useCrewState();

  if (snapshot !== null) return <LiveCrewView key={snapshot.crew.id} crew={snapshot.crew} />;
  if (isLoaded) return <CrewStartView />;
  return (
    <Screen title={t('navigation.crew')} leading={<MenuButton />}>
      <SkeletonList />
    </Screen>
  );
}
