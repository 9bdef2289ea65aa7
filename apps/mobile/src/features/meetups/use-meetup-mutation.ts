import { hasErrorCode } from '@hiking/api/errors';
import type { Meetup } from '@hiking/api/meetups';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { useOverlays } from '../../ui';
import { storeMeetups } from './meetup-storage';
import { getMeetupQueryKey } from './queries';

const MEETUP_ERROR_CODES = ['meetupFull', 'gone', 'alreadyInCrew', 'invalidRequest'] as const;

/** Runs a request that responds with the changed meetup, and shows the cause of a failure. */
export function useMeetupMutation<Input = void>(sendRequest: (input: Input) => Promise<Meetup>) {
  const { t } = useTranslation('meetups');
  const { database } = useAccountRuntime();
  const { showError, showToast } = useOverlays();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: sendRequest,
    onSuccess(meetup) {
      queryClient.setQueryData(getMeetupQueryKey(meetup.id), meetup);
      // Responses to concurrent changes can arrive out of order.
      void queryClient.invalidateQueries({ queryKey: getMeetupQueryKey(meetup.id) });
      void storeMeetups(database, [meetup]);
    },
    onError(error) {
      const code = MEETUP_ERROR_CODES.find((candidate) => hasErrorCode(error, candidate));
      if (code === undefined) showError(error);
      else showToast({ message: t(`errors.${code}`), tone: 'danger' });
    },
  });
}
