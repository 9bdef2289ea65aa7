import { MAX_PASSKEYS_PER_USER, type Passkey } from '@hiking/api/passkeys';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n';
import { useServices } from '../../platform/services-context';
import {
  Button,
  EmptyState,
  IconButton,
  ListGroup,
  ListRow,
  Screen,
  Text,
  useOverlays,
} from '../../ui';
import { QueryFallback } from '../catalog/QueryFallback';
import { PasskeyIllustration } from './PasskeyIllustration';
import { useAddPasskey, usePasskeyList } from './use-passkeys';

export function PasskeysScreen() {
  const { t } = useTranslation('account');
  const isSupported = useServices().passkeyAuthenticator.isSupported();
  const { query, removal } = usePasskeyList();
  const addition = useAddPasskey();
  const passkeys = query.data;

  if (!passkeys) return <QueryFallback query={query} title={t('passkeys.title')} />;
  const explanation = t(isSupported ? 'passkeys.explanation' : 'passkeys.unsupported');
  const canAddPasskey = isSupported && passkeys.length < MAX_PASSKEYS_PER_USER;

  return (
    <Screen
      title={t('passkeys.title')}
      footer={
        canAddPasskey && (
          <Button
            icon={Plus}
            label={t('passkeys.add')}
            isLoading={addition.isPending}
            onPress={addition.mutate}
          />
        )
      }
    >
      {passkeys.length === 0 ? (
        <EmptyState
          illustration={<PasskeyIllustration />}
          title={t('passkeys.emptyTitle')}
          message={explanation}
        />
      ) : (
        <>
          <Text color="textSecondary">{explanation}</Text>
          <ListGroup>
            {passkeys.map((passkey) => (
              <PasskeyRow
                key={passkey.id}
                passkey={passkey}
                isRemoving={removal.isPending && removal.variables === passkey.id}
                onRemove={() => removal.mutate(passkey.id)}
              />
            ))}
          </ListGroup>
        </>
      )}
    </Screen>
  );
}

interface PasskeyRowProps {
  passkey: Passkey;
  isRemoving: boolean;
  onRemove: () => void;
}

function PasskeyRow({ passkey, isRemoving, onRemove }: PasskeyRowProps) {
  const { t } = useTranslation(['account', 'common']);
  const { formatFullDate } = useFormatter();
  const { requestConfirmation } = useOverlays();
  const { createdAt, lastUsedAt } = passkey;
  const deviceName = passkey.deviceName || t('unknownDevice');

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('passkeys.removeTitle'),
      message: t('passkeys.removeMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) onRemove();
  }

  return (
    <ListRow
      icon={KeyRound}
      title={deviceName}
      subtitle={t(lastUsedAt === null ? 'passkeys.addedOn' : 'lastUsedOn', {
        date: formatFullDate(lastUsedAt ?? createdAt),
      })}
      trailing={
        <IconButton
          icon={Trash}
          color="textSecondary"
          label={t('passkeys.remove', { deviceName })}
          isLoading={isRemoving}
          onPress={confirmRemoval}
        />
      }
    />
  );
}
