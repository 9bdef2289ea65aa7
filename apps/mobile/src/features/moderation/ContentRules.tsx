import Ban from 'lucide-react-native/icons/ban';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Flag from 'lucide-react-native/icons/flag';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useTranslation } from 'react-i18next';
import { Button, Column, Icon, Row, Text } from '../../ui';
import { useOpenLegalPage } from '../settings/use-open-legal-page';

const RULES = [
  { key: 'respect', icon: HeartHandshake },
  { key: 'prohibited', icon: Ban },
  { key: 'enforcement', icon: Flag },
] as const;

export function ContentRules() {
  const { t } = useTranslation('moderation');
  const openLegalPage = useOpenLegalPage();

  return (
    <Column gap="md">
      {RULES.map(({ key, icon }) => (
        <Row key={key} gap="md" align="flex-start">
          <Icon icon={icon} color="primary" />
          <Column flex={1}>
            <Text>{t(`terms.${key}`)}</Text>
          </Column>
        </Row>
      ))}
      <Button
        variant="plain"
        size="small"
        icon={ExternalLink}
        label={t('terms.read')}
        onPress={() => openLegalPage('terms')}
      />
    </Column>
  );
}
