import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Button, Column, Notice, radii, sizes, Skeleton, Text, useIsOnline } from '../../ui';
import type { Paywall } from './use-paywall';

export function OfferActions({ paywall }: { paywall: Paywall }) {
  const { t } = useTranslation(['premium', 'common']);
  const isOnline = useIsOnline();
  const { offerQuery, pendingAction } = paywall;
  const offer = offerQuery.data;
  const store = t(`stores.${paywall.storeName}`);

  if (!isOnline) {
    return (
      <Notice
        icon={WifiOff}
        title={t('common:errors.offline.title')}
        message={t('offer.offline')}
      />
    );
  }
  if (offerQuery.isLoadingError) {
    return (
      <Notice
        icon={TriangleAlert}
        tone="warning"
        message={t('offer.unavailable', { store })}
        action={{ label: t('common:actions.retry'), onPress: offerQuery.refetch }}
      />
    );
  }
  return (
    <>
      <Text variant="label" color="textSecondary" align="center">
        {t('offer.renewal')}
      </Text>
      <Column>
        {offer ? (
          <Button
            label={t(`offer.subscribe.${offer.periodUnit}`, {
              price: offer.displayPrice,
              count: offer.periodCount,
            })}
            isLoading={pendingAction === 'buy'}
            isDisabled={pendingAction === 'restore'}
            onPress={paywall.buySubscription}
          />
        ) : (
          <Skeleton height={sizes.button} radius={radii.pill} />
        )}
        <Button
          variant="plain"
          size="small"
          label={t('restore')}
          isLoading={pendingAction === 'restore'}
          isDisabled={pendingAction === 'buy'}
          onPress={paywall.restorePurchases}
        />
      </Column>
    </>
  );
}
