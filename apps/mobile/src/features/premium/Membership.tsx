import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n';
import { Button, Card, Column, Icon, Row, Text } from '../../ui';
import type { Paywall } from './use-paywall';

function getStatusKey({ subscription }: Paywall) {
  if (subscription === null) return 'member.paidUntil';
  return subscription.isAutoRenewing ? 'member.renewsOn' : 'member.endsOn';
}

export function MembershipCard({ paywall }: { paywall: Paywall }) {
  const { t } = useTranslation('premium');
  const { formatFullDate } = useFormatter();

  return (
    <Card variant="brand">
      <Row gap="md">
        <Icon icon={BadgeCheck} size={36} color="accent" />
        <Column flex={1}>
          <Text variant="rowTitle" color="onBrand">
            {t('member.active')}
          </Text>
          {paywall.premiumUntil !== null && (
            <Text color="onBrand">
              {t(getStatusKey(paywall), { date: formatFullDate(paywall.premiumUntil) })}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}

export function MemberActions({ paywall }: { paywall: Paywall }) {
  const { t } = useTranslation(['premium', 'common']);
  const navigation = useNavigation();
  const billingStore = paywall.subscription?.store ?? paywall.storeName;
  const isManagedByDeviceStore = billingStore === paywall.storeName;

  return (
    <>
      {!isManagedByDeviceStore && (
        <Text variant="label" color="textSecondary" align="center">
          {t('member.otherStore', { store: t(`stores.${billingStore}`) })}
        </Text>
      )}
      <Column>
        <Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />
        {isManagedByDeviceStore && (
          <Button
            variant="plain"
            size="small"
            label={t('member.manage')}
            onPress={paywall.openManagement}
          />
        )}
      </Column>
    </>
  );
}
