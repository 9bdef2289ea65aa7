import { FREE_LIMIT_BY_FEATURE, type QuotaFeature } from '@hiking/domain/quota';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useFormatter } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import {
  CloseButton,
  Column,
  HeroScreen,
  Notice,
  Tag,
  Text,
  useTheme,
  useHasLargeText,
} from '../../ui';
import { useQuota } from '../quota/use-quota';
import { LegalLinks } from '../settings/LegalLinks';
import { BenefitTable } from './BenefitTable';
import { MemberActions, MembershipCard } from './Membership';
import { OfferActions } from './OfferActions';
import { OutcomeDialog } from './OutcomeDialog';
import { PremiumPanorama } from './PremiumPanorama';
import { usePaywall } from './use-paywall';

const HERO_HEIGHT_FRACTION = 0.18;
const MIN_HERO_HEIGHT = 128;

export function PaywallScreen({ route }: RootScreenProps<'Paywall'>) {
  const reachedLimit = route.params?.reachedLimit;
  const { t } = useTranslation('premium');
  const { scheme } = useTheme();
  const { height } = useSafeAreaFrame();
  const paywall = usePaywall();
  const { isPremium } = paywall;
  // With large text, a fixed footer would leave almost no room for the content.
  const hasLargeText = useHasLargeText();
  const actions = isPremium ? (
    <MemberActions paywall={paywall} />
  ) : (
    <OfferActions paywall={paywall} />
  );

  return (
    <HeroScreen
      title={t('name')}
      hero={<PremiumPanorama />}
      heroHeight={Math.max(MIN_HERO_HEIGHT, Math.round(height * HERO_HEIGHT_FRACTION))}
      statusBarContent={scheme === 'dark' ? 'light' : 'dark'}
      leading={<CloseButton variant="floating" />}
      footer={!hasLargeText && actions}
    >
      <Column gap="xs">
        <Tag tone="accent" icon={Sparkles} label={t('name')} />
        <Text role="heading" variant={hasLargeText ? 'heading' : 'title'} aria-live="polite">
          {t(isPremium ? 'member.title' : 'offer.title')}
        </Text>
        {!isPremium && !reachedLimit && <Text color="textSecondary">{t('offer.message')}</Text>}
      </Column>
      {isPremium && <MembershipCard paywall={paywall} />}
      {!isPremium && reachedLimit && <LimitNotice feature={reachedLimit} />}
      {hasLargeText && actions}
      <BenefitTable isPremium={isPremium} />
      <Text variant="label" color="textSecondary" align="center">
        {t('alwaysFree')}
      </Text>
      <Column>
        {!isPremium && (
          <Text variant="caption" weight="regular" color="textSecondary" align="center">
            {t('renewalTerms', { store: t(`stores.${paywall.storeName}`) })}
          </Text>
        )}
        <LegalLinks />
      </Column>
      <OutcomeDialog paywall={paywall} />
    </HeroScreen>
  );
}

function LimitNotice({ feature }: { feature: QuotaFeature }) {
  const { t } = useTranslation('premium');
  const { formatDateTime } = useFormatter();
  const { resetsAt } = useQuota(feature);

  return (
    <Notice
      icon={Hourglass}
      tone="warning"
      title={t(`features.${feature}.limitReached`, { limit: FREE_LIMIT_BY_FEATURE[feature] })}
      message={
        resetsAt === null
          ? t('limit.neverResets')
          : t('limit.resetsAt', { time: formatDateTime(resetsAt) })
      }
    />
  );
}
