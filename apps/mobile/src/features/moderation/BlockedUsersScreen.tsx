import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { useAccountRuntime } from '../../runtime/runtime-context';
import {
  Avatar,
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  TrailIllustration,
  useOverlays,
} from '../../ui';
import { useBlockedUsers } from './use-blocked-users';

export function BlockedUsersScreen() {
  const { t } = useTranslation('moderation');
  const { moderation } = useAccountRuntime();
  const { showError } = useOverlays();
  const blockedUsers = useBlockedUsers();

  if (blockedUsers.length === 0) {
    return (
      <Screen title={t('blocked.title')}>
        <EmptyState
          illustration={<TrailIllustration />}
          title={t('blocked.emptyTitle')}
          message={t('blocked.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('blocked.title')}>
      <ListGroup>
        {blockedUsers.map((user) => (
          <ListRow
            key={user.id}
            title={user.displayName}
            leading={<Avatar name={user.displayName} />}
            trailing={
              <Button
                variant="secondary"
                size="small"
                label={t('blocked.unblock')}
                onPress={() => moderation.setBlock(user, false).catch(showError)}
              />
            }
          />
        ))}
      </ListGroup>
      <Notice icon={Siren} message={t('blocked.explanation')} />
    </Screen>
  );
}
