import {
  formatDecimalDegrees,
  getNationalPointNumber,
  KOREA_RESCUE_NUMBER,
} from '@hiking/domain/rescue';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n';
import { useServices } from '../../../platform/services-context';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { Button, Column, Row, useOverlays } from '../../../ui';
import { useSession } from '../../session/use-session';
import { useCrewState, useServerTimeMs } from '../hooks';
import { getBestFix } from '../state/crew-state';
import type { OwnSos } from '../state/own-sos';
import { CallButtons } from './CallButtons';
import { Footnote } from './Footnote';
import { LocationCard } from './LocationCard';
import { SosStatusNotice } from './SosStatusNotice';

/** An SMS often gets through where data does not. In Korea, 119 accepts one. */
function SmsButton() {
  const { t } = useTranslation('crew');
  const { externalApps } = useServices();
  const { formatTime } = useFormatter();
  const { showToast } = useOverlays();
  const name = useSession()?.user.displayName ?? '';
  const fix = getBestFix(useCrewState());

  function openSms(): void {
    const pointNumber = fix && getNationalPointNumber(fix);
    const lines = [
      t('sms.request', { name }),
      fix && t('sms.position', { position: formatDecimalDegrees(fix), time: formatTime(fix.t) }),
      pointNumber && t('sms.pointNumber', { pointNumber }),
    ];
    const phoneNumber = pointNumber ? KOREA_RESCUE_NUMBER : undefined;
    externalApps
      .openSms({ phoneNumber, body: lines.filter(Boolean).join('\n') })
      .catch(() => showToast({ message: t('sms.unavailable'), tone: 'danger' }));
  }

  return (
    <Button
      flex={1}
      variant="secondary"
      icon={MessageSquareText}
      label={t('sms.action')}
      onPress={openSms}
    />
  );
}

/** Asks first, because an accidental tap would tell the crew that no help is needed. */
function WithdrawSosButton({ sos }: { sos: OwnSos }) {
  const { t } = useTranslation('crew');
  const { alerts } = useAccountRuntime().crew;
  const { requestConfirmation, showError } = useOverlays();

  async function withdrawSos(): Promise<void> {
    const isConfirmed =
      sos.key === null ||
      (await requestConfirmation({
        title: t('sos.withdrawal.title'),
        message: t('sos.withdrawal.message'),
        cancelLabel: t('sos.withdrawal.keep'),
        confirmLabel: t('sos.withdrawal.label'),
      }));
    if (isConfirmed) await alerts.withdrawSos();
  }

  return (
    <Button
      variant="secondary"
      label={t('sos.withdraw')}
      onPress={() => withdrawSos().catch(showError)}
    />
  );
}

/** The call, SMS and withdrawal buttons, for a footer that does not scroll. */
export function OwnSosActions({ sos }: { sos: OwnSos }) {
  return (
    <>
      <Row gap="sm" canWrap>
        <CallButtons flex={1} />
        <SmsButton />
      </Row>
      <WithdrawSosButton sos={sos} />
    </>
  );
}

/** The status of the user's SOS, and the position to report to a rescuer. */
export function OwnSosDetails({ sos, onNavigate }: { sos: OwnSos; onNavigate?: () => void }) {
  const { t } = useTranslation('crew');
  const state = useCrewState();
  const phoneTimeMs = useServerTimeMs() - state.clockOffsetMs;

  return (
    <Column gap="md">
      <SosStatusNotice sos={sos} onNavigate={onNavigate} />
      <Footnote>{t('sos.disclaimer')}</Footnote>
      <LocationCard fix={getBestFix(state)} nowMs={phoneTimeMs} />
    </Column>
  );
}
