import { getNationalPointNumber } from '@hiking/domain/rescue';
import Siren from 'lucide-react-native/icons/siren';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../platform/services-context';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import {
  ActionBar,
  Button,
  Column,
  ModalSheet,
  Row,
  sizes,
  spacing,
  useHasLargeText,
  useOverlays,
} from '../../../ui';
import { useCrewState, useOwnSos } from '../hooks';
import { getBestFix } from '../state/crew-state';
import { CallButtons } from './CallButtons';
import { Footnote } from './Footnote';
import { OwnSosActions, OwnSosDetails } from './OwnSosDetails';
import { useSosTitle } from './SosStatusNotice';

function Footnotes() {
  const { t } = useTranslation('crew');
  const fix = getBestFix(useCrewState());
  const pointNumber = fix && getNationalPointNumber(fix);

  return (
    <Column>
      <Footnote>{t('sos.disclaimer')}</Footnote>
      {pointNumber !== null && (
        <Footnote color="text">{t('location.koreaFootnote', { pointNumber })}</Footnote>
      )}
    </Column>
  );
}

export function SosFooter() {
  const { t } = useTranslation('crew');
  const { haptics } = useServices();
  const { alerts } = useAccountRuntime().crew;
  const { showError } = useOverlays();
  const sos = useOwnSos();
  const hasIcons = !useHasLargeText();
  const getSosTitle = useSosTitle();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleSosPress(): void {
    setIsSheetOpen(true);
    if (sos !== null) return;
    haptics.playFeedback('warning');
    alerts.sendSos().catch(showError);
  }

  return (
    <ActionBar>
      <Row gap="sm">
        <Button
          flex={1}
          variant="danger"
          icon={hasIcons ? Siren : undefined}
          label={sos ? getSosTitle(sos) : t('sos.send')}
          onPress={handleSosPress}
          style={styles.button}
        />
        <CallButtons hasIcons={hasIcons} style={styles.button} />
      </Row>
      <Footnotes />
      {sos && (
        <ModalSheet
          isOpen={isSheetOpen}
          title={t('sos.sheetTitle')}
          footer={<OwnSosActions sos={sos} />}
          onClose={() => setIsSheetOpen(false)}
        >
          <OwnSosDetails sos={sos} onNavigate={() => setIsSheetOpen(false)} />
        </ModalSheet>
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.walkingTouchTarget, paddingHorizontal: spacing.md },
});
