import { HOUR_MS } from '@hiking/domain/time';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n';
import { Column, Text } from '../../ui';
import type { ForecastState } from './use-forecast';

const OUTDATED_AGE_MS = 24 * HOUR_MS;

interface ForecastFootnoteProps {
  scope: 'summit' | 'area';
  state: ForecastState;
}

/** The source and age of the forecast, and the reminder to check official guidance. */
export function ForecastFootnote({ scope, state: { forecast, nowMs } }: ForecastFootnoteProps) {
  const { t } = useTranslation('weather');
  const formatter = useFormatter();

  if (forecast === null) return <Caption text={t('guidance')} />;

  const { isSample, sourceName, issuedAt } = forecast;
  const age = formatter.formatRelativeTime(issuedAt, nowMs);
  return (
    <Column gap="xxs">
      <Caption
        text={t(isSample ? 'source.sample' : `source.${scope}`, { sourceName, age })}
        isWarning={isSample || nowMs - issuedAt > OUTDATED_AGE_MS}
      />
      <Caption text={t('estimateAndGuidance')} />
    </Column>
  );
}

function Caption({ text, isWarning }: { text: string; isWarning?: boolean }) {
  return (
    <Text
      variant="caption"
      weight={isWarning ? 'semiBold' : 'regular'}
      color={isWarning ? 'warning' : 'textSecondary'}
    >
      {text}
    </Text>
  );
}
