import type { HikeRecord } from '@hiking/domain/record';
import type { ExcludedPart } from '@hiking/domain/track';
import { useMutation } from '@tanstack/react-query';
import BusFront from 'lucide-react-native/icons/bus-front';
import Footprints from 'lucide-react-native/icons/footprints';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { Column, ListGroup, SectionHeader, SwitchRow, Text, useOverlays } from '../../../ui';

interface ExcludedPartsProps {
  record: HikeRecord;
  parts: readonly ExcludedPart[];
  /** True while `parts` belong to the record's previous on-foot ranges. */
  isOutdated: boolean;
}

export function ExcludedParts({ record, parts, isOutdated }: ExcludedPartsProps) {
  const { t } = useTranslation('records');
  const { formatDistance, formatTime } = useFormatter();
  const { recordRepository } = useAccountRuntime().records;
  const { showToast } = useOverlays();
  const {
    mutate: savePart,
    isPending,
    variables: changedPart,
  } = useMutation({
    mutationFn: (part: ExcludedPart) => recordRepository.markExcludedPart(record, part),
    onError: () => showToast({ tone: 'danger', message: t('saveFailed') }),
  });
  const isSaving = isPending || isOutdated;
  const shownParts = parts.map((part) =>
    isSaving && part.startedAt === changedPart?.startedAt ? changedPart : part,
  );
  if (parts.length === 0) return null;

  return (
    <Column gap="sm">
      <SectionHeader
        title={t('excluded.title')}
        detail={
          record.excludedDistanceM > 0
            ? t('excluded.total', { distance: formatDistance(record.excludedDistanceM) })
            : undefined
        }
      />
      <Text variant="label" color="textSecondary">
        {t('excluded.explanation')}
      </Text>
      <ListGroup>
        {shownParts.map((part) => (
          <SwitchRow
            key={part.startedAt}
            icon={part.isOnFoot ? Footprints : BusFront}
            title={t('excluded.onFoot')}
            subtitle={`${formatTime(part.startedAt, record.timeZone)}–${formatTime(part.endedAt, record.timeZone)} · ${formatDistance(part.distanceM)}`}
            value={part.isOnFoot}
            isDisabled={isSaving}
            onChange={(isOnFoot) => savePart({ ...part, isOnFoot })}
          />
        ))}
      </ListGroup>
    </Column>
  );
}
