import MapPinned from 'lucide-react-native/icons/map-pinned';
import Signpost from 'lucide-react-native/icons/signpost';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListGroup, ListRow } from '../../../ui';
import { CrewIllustration } from './CrewIllustration';

const BENEFITS = [
  { name: 'map', icon: MapPinned },
  { name: 'flags', icon: Signpost },
  { name: 'sos', icon: Siren },
] as const;

/** `isDetailed` adds what a crew does, for a user who has never been in one. */
export function CrewIntroduction({ isDetailed }: { isDetailed: boolean }) {
  const { t } = useTranslation('crew');
  return (
    <>
      <EmptyState
        illustration={<CrewIllustration />}
        title={t('start.title')}
        message={t('start.message')}
      />
      {isDetailed && (
        <ListGroup>
          {BENEFITS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`start.${name}.title`)}
              subtitle={t(`start.${name}.message`)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
