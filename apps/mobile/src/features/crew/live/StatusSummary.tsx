import { useTranslation } from 'react-i18next';
import { Row, Tag } from '../../../ui';
import { countStatuses, type MemberView } from '../state/member-views';
import { APPEARANCE_BY_STATUS } from './member-appearance';

const MIN_MEMBER_COUNT = 7;

/** Counts the members of each status but `ok`, in a crew whose list does not fit on the screen. */
export function StatusSummary({ members }: { members: readonly MemberView[] }) {
  const { t } = useTranslation('crew');
  const statusCounts = countStatuses(members.filter(({ status }) => status !== 'ok'));
  if (members.length < MIN_MEMBER_COUNT || statusCounts.length === 0) return null;

  return (
    <Row gap="xs" canWrap>
      {statusCounts.map(({ status, count }) => {
        const { icon, tone } = APPEARANCE_BY_STATUS[status];
        return (
          <Tag key={status} icon={icon} tone={tone} label={`${t(`status.${status}`)} ${count}`} />
        );
      })}
    </Row>
  );
}
