import type { CrewFix } from '@hiking/domain/crew';
import { formatDecimalDegrees, getNationalPointNumber } from '@hiking/domain/rescue';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n';
import { Card, Column, Divider, Text } from '../../../ui';
import { joinDetails } from '../../catalog/use-catalog-text';

/** Keeps a coordinate pair on one line of a 360 pt screen. */
const MAX_VALUE_FONT_SCALE = 1.2;

function LabeledValue({ label, value }: { label: string; value: string }) {
  return (
    <Column>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <Text
        selectable
        isTabular
        variant="numeralSmall"
        maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
      >
        {value}
      </Text>
    </Column>
  );
}

/** The coordinates and the national point number. `nowMs` must be on the clock that dates `fix`. */
export function LocationCard({ fix, nowMs }: { fix: CrewFix | null; nowMs: number }) {
  const { t } = useTranslation('crew');
  const { formatDistance, formatRelativeTime, formatTime } = useFormatter();

  if (fix === null) {
    return (
      <Card>
        <Text weight="semiBold">{t('location.noFix')}</Text>
      </Card>
    );
  }
  const pointNumber = getNationalPointNumber(fix);
  return (
    <Card>
      <Column gap="sm">
        <LabeledValue
          label={joinDetails([
            t('location.fixTime', { time: formatTime(fix.t) }),
            formatRelativeTime(fix.t, nowMs),
            `±${formatDistance(fix.accM)}`,
          ])}
          value={formatDecimalDegrees(fix)}
        />
        {pointNumber !== null && (
          <>
            <LabeledValue label={t('location.pointNumber')} value={pointNumber} />
            <Divider />
            <Text variant="label">{t('location.koreaRescue')}</Text>
          </>
        )}
      </Column>
    </Card>
  );
}
