import { displayNameSchema, MAX_DISPLAY_NAME_LENGTH } from '@hiking/api/users';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../runtime/runtime-context';
import {
  Avatar,
  Button,
  IconButton,
  ListGroup,
  ListRow,
  Notice,
  Text,
  useHasLargeText,
  useOverlays,
} from '../../ui';
import { useSessionProblem } from '../onboarding/use-session-problem';
import { useSession } from '../session/use-session';

export function AccountSection() {
  const { t } = useTranslation(['settings', 'onboarding', 'premium']);
  const navigation = useNavigation();
  const { editProfile } = useAppRuntime().session;
  const { requestText, showError } = useOverlays();
  const hasLargeText = useHasLargeText();
  const session = useSession();
  const problem = useSessionProblem();

  if (session === null) return null;
  const { displayName, email, isPremium } = session.user;

  async function editDisplayName() {
    const newDisplayName = await requestText({
      title: t('editName'),
      label: t('onboarding:displayName.label'),
      initialValue: displayName,
      schema: displayNameSchema,
      invalidMessage: t('onboarding:displayName.invalid', { maxLength: MAX_DISPLAY_NAME_LENGTH }),
    });
    if (newDisplayName === null) return;
    await editProfile({ displayName: newDisplayName }).catch(showError);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          leading={
            !hasLargeText && (
              <Avatar name={displayName} size={52} backgroundColor="accent" color="onAccent" />
            )
          }
          title={displayName}
          trailing={
            <IconButton
              icon={Pencil}
              variant="muted"
              label={t('editName')}
              onPress={editDisplayName}
            />
          }
        >
          <Text variant="label" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </Text>
        </ListRow>
        <ListRow
          icon={Sparkles}
          title={t(isPremium ? 'premium:member.active' : 'premium:name')}
          subtitle={t('premium:offer.summary')}
          onPress={() => navigation.navigate('Paywall')}
        />
      </ListGroup>
      {problem && (
        <>
          <Notice
            icon={problem.icon}
            tone="warning"
            title={problem.title}
            message={problem.message}
          />
          <Button {...problem.action} />
        </>
      )}
    </>
  );
}
