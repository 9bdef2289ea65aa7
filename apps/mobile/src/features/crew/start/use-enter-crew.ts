import type { CrewSnapshot } from '@hiking/api/crews';
import { ApiError } from '@hiking/api/errors';
import { MAX_CREW_SIZE } from '@hiking/domain/crew';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n';
import { useOpenTab } from '../../../navigation/use-open-tab';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { useDescribeError } from '../../../ui';

const MIN_DISPLAYED_RETRY_AFTER_SEC = 60;

/** Runs a request that creates or joins a crew, and then opens the Crew tab. */
export function useEnterCrew<Input>(request: (input: Input) => Promise<CrewSnapshot>) {
  const { t } = useTranslation('crew');
  const { sync } = useAccountRuntime().crew;
  const { formatDuration } = useFormatter();
  const describeError = useDescribeError();
  const openTab = useOpenTab();
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: (input: Input) => sync.enterCrew(request(input)),
    onSuccess: () => openTab('Crew'),
  });

  function getErrorMessage(): string | undefined {
    if (error === null) return undefined;
    if (error instanceof ApiError) {
      const { code, retryAfterSec = 0 } = error;
      if (
        code === 'notFound' ||
        code === 'crewFull' ||
        code === 'alreadyInCrew' ||
        code === 'rateLimited'
      ) {
        const duration = formatDuration(Math.max(retryAfterSec, MIN_DISPLAYED_RETRY_AFTER_SEC));
        return t(`errors.${code}`, { maxCount: MAX_CREW_SIZE, duration });
      }
    }
    return t('errors.other', describeError(error));
  }

  return { enterCrew: mutate, clearError: reset, errorMessage: getErrorMessage(), isPending };
}
