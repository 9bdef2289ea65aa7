import type { Crew } from '@hiking/api/crews';
import type { LatLon } from '@hiking/domain/geo';
import Crown from 'lucide-react-native/icons/crown';
import MapIcon from 'lucide-react-native/icons/map';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { Button, Column, ListGroup, ListRow, ModalSheet } from '../../../ui';
import { useServerTimeMs } from '../hooks';
import { DirectionCard } from '../sos/DirectionCard';
import { LocationCard } from '../sos/LocationCard';
import type { MemberView } from '../state/member-views';
import { MemberRow } from './MemberRow';
import { useCrewActions } from './use-crew-actions';

interface MemberSheetProps {
  crew: Crew;
  member: MemberView;
  onShowPosition: (position: LatLon) => void;
  onClose: () => void;
}

function LeaderActions({ crew, member }: Pick<MemberSheetProps, 'crew' | 'member'>) {
  const { t } = useTranslation('crew');
  const { removeMember, transferLeadership } = useCrewActions(crew);
  return (
    <ListGroup>
      <ListRow
        icon={Crown}
        title={t('actions.handOver.label')}
        hasChevron={false}
        onPress={() => transferLeadership(member)}
      />
      <ListRow
        icon={UserMinus}
        color="danger"
        title={t('member.remove')}
        hasChevron={false}
        onPress={() => removeMember(member)}
      />
    </ListGroup>
  );
}

export function MemberSheet({ crew, member, onShowPosition, onClose }: MemberSheetProps) {
  const { t } = useTranslation('crew');
  const isLeader = useAccountRuntime().userId === crew.ownerId;
  const serverNowMs = useServerTimeMs();
  const { fix, isSelf } = member;

  return (
    <ModalSheet
      isOpen
      title={t('member.sheetTitle')}
      onClose={onClose}
      footer={
        fix && (
          <Button
            icon={MapIcon}
            label={t('member.showOnMap')}
            onPress={() => onShowPosition(fix)}
          />
        )
      }
    >
      <Column gap="sm">
        <MemberRow member={member} ownPosition={null} serverNowMs={serverNowMs} />
        {fix && !isSelf && <DirectionCard target={fix} />}
        {fix && <LocationCard fix={fix} nowMs={serverNowMs} />}
        {isLeader && !isSelf && <LeaderActions crew={crew} member={member} />}
      </Column>
    </ModalSheet>
  );
}
