import { getAlertFix, type CrewAlert } from '@hiking/domain/crew';
import MapIcon from 'lucide-react-native/icons/map';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormatter } from '../../../i18n';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import {
  ActionBar,
  Button,
  Column,
  createThemedStyles,
  Icon,
  Notice,
  radii,
  Row,
  spacing,
  Text,
  themes,
  useAnnouncement,
  useHasLargeText,
  useIsShortScreen,
  useOverlays,
} from '../../../ui';
import { ModalLayer } from '../../../ui/overlays/ModalLayer';
import { joinDetails } from '../../catalog/use-catalog-text';
import { useCrewState, useForegroundFixes, useMembers, useServerTimeMs } from '../hooks';
import { findMemberName } from '../state/crew-state';
import { CallButtons } from './CallButtons';
import { DirectionCard } from './DirectionCard';
import { Footnote } from './Footnote';
import { LocationCard } from './LocationCard';

interface HeadingProps {
  title: string;
  alert: CrewAlert;
  batteryPercent: number | null;
}

function AlertHeading({ title, alert, batteryPercent }: HeadingProps) {
  const { t } = useTranslation('crew');
  const styles = useStyles();
  const { formatRelativeTime, formatTime } = useFormatter();
  const nowMs = useServerTimeMs();
  const isShortScreen = useIsShortScreen();
  const hasLargeText = useHasLargeText();

  return (
    <Column align="center" justify="center" gap="sm" style={styles.heading}>
      {!isShortScreen && (
        <View style={styles.emblem}>
          <Icon icon={Siren} size={40} color="onBrand" />
        </View>
      )}
      <Text
        role="heading"
        variant={hasLargeText ? 'heading' : 'title'}
        color="onBrand"
        align="center"
      >
        {title}
      </Text>
      <Text
        variant={hasLargeText ? 'label' : 'body'}
        weight="semiBold"
        color="onBrand"
        align="center"
      >
        {joinDetails([
          formatTime(alert.t),
          formatRelativeTime(alert.t, nowMs),
          batteryPercent !== null && t('member.battery', { percent: batteryPercent }),
        ])}
      </Text>
    </Column>
  );
}

function NextAlertsNotice({ alerts }: { alerts: readonly CrewAlert[] }) {
  const { t } = useTranslation('crew');
  const state = useCrewState();
  const names = alerts.map(
    ({ fromUserId }) => findMemberName(state, fromUserId) ?? t('member.unknown'),
  );
  return (
    <Notice
      icon={Siren}
      tone="danger"
      message={t('incoming.others', { names: names.join(', ') })}
    />
  );
}

interface IncomingSosAlertProps {
  alert: CrewAlert;
  /** The unseen alerts that follow `alert`. */
  nextAlerts: readonly CrewAlert[];
  onShowMap: () => void;
}

/** Covers the whole app until the user acknowledges it, which the sender then sees. */
export function IncomingSosAlert({ alert, nextAlerts, onShowMap }: IncomingSosAlertProps) {
  const { t } = useTranslation('crew');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { alerts } = useAccountRuntime().crew;
  const { showError } = useOverlays();
  const nowMs = useServerTimeMs();
  const sender = useMembers().find(({ userId }) => userId === alert.fromUserId);
  const fix = sender?.fix ?? getAlertFix(alert);
  const title = t('incoming.title', { name: sender?.displayName ?? t('member.unknown') });
  const acknowledgeAlert = () => void alerts.dismissAlert(alert).catch(showError);

  useForegroundFixes(true);
  useAnnouncement(title);

  function showMap(): void {
    acknowledgeAlert();
    onShowMap();
  }

  return (
    <ModalLayer label={title} justify="center" onClose={acknowledgeAlert}>
      <View style={[StyleSheet.absoluteFill, styles.screen, { paddingTop: insets.top }]}>
        <StatusBar barStyle="light-content" />
        <ScrollView contentContainerStyle={styles.content}>
          <AlertHeading
            title={title}
            alert={alert}
            batteryPercent={sender?.batteryPercent ?? null}
          />
          {fix && <DirectionCard target={fix} />}
          <LocationCard fix={fix} nowMs={nowMs} />
        </ScrollView>
        <ActionBar>
          {nextAlerts.length > 0 ? (
            <>
              <NextAlertsNotice alerts={nextAlerts} />
              <Button label={t('incoming.showNext')} onPress={acknowledgeAlert} />
            </>
          ) : (
            <Button icon={MapIcon} label={t('incoming.acknowledge')} onPress={showMap} />
          )}
          <Row gap="sm">
            <CallButtons flex={1} />
          </Row>
          <Footnote>{t('incoming.disclaimer')}</Footnote>
        </ActionBar>
      </View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The pale red of the dark theme would not read as an alarm.
  screen: { backgroundColor: themes.light.colors.danger },
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg },
  heading: { flexGrow: 1, paddingBottom: spacing.sm },
  emblem: { padding: spacing.lg, borderRadius: radii.pill, backgroundColor: `${colors.onBrand}2E` },
}));
