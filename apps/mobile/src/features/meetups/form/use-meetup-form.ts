import {
  meetupInputSchema,
  MIN_MEETUP_CAPACITY,
  saveMeetupEndpoint,
  type Meetup,
  type MeetupInput,
} from '@hiking/api/meetups';
import type { Mountain } from '@hiking/domain/catalog';
import { findStartProblem, getDefaultStart, toLocalDateTime } from '@hiking/domain/meetup';
import { MINUTE_MS } from '@hiking/domain/time';
import { getTimeZone } from '@hiking/domain/time-zone';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useServices } from '../../../platform/services-context';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { useCurrentTimeMs, useOverlays } from '../../../ui';
import { useContentTerms } from '../../moderation';
import { useMeetupMutation } from '../use-meetup-mutation';

const EMPTY_INPUT = {
  trailId: null,
  title: '',
  capacity: 6,
  description: '',
  meetingPoint: '',
  meetingPosition: null,
};

export interface MeetupFormOptions {
  /** The meetup to edit. Without it, the form creates one. */
  meetup?: Meetup;
  initialMountain?: Mountain;
}

export type MeetupFormState = ReturnType<typeof useMeetupForm>;

function toMeetupInput(meetup: Meetup): MeetupInput {
  const { title, capacity, description, meetingPoint, meetingPosition } = meetup;
  return {
    title,
    capacity,
    description,
    meetingPoint,
    meetingPosition,
    mountainId: meetup.mountain.id,
    trailId: meetup.trail?.id ?? null,
    localStart: toLocalDateTime(meetup.date, meetup.timeZone),
  };
}

function useSaveMutation(meetup: Meetup | undefined) {
  const { createUuid } = useServices();
  const { api, moderation } = useAccountRuntime();
  // One id for every attempt, so that a retry after a lost response creates no second meetup.
  const [meetupId] = useState(() => meetup?.id ?? createUuid());
  return useMeetupMutation(async (body: MeetupInput) => {
    await moderation.sendTermsAcceptance();
    return api.request(saveMeetupEndpoint, { params: { meetupId }, body });
  });
}

export function useMeetupForm({ meetup, initialMountain = meetup?.mountain }: MeetupFormOptions) {
  const { deviceInfo } = useServices();
  const { showError } = useOverlays();
  const requestTermsAcceptance = useContentTerms();
  const saving = useSaveMutation(meetup);
  const nowMs = useCurrentTimeMs(MINUTE_MS);
  const [mountain, setMountain] = useState(initialMountain);
  const [trail, setTrail] = useState(meetup?.trail ?? null);
  const timeZone = mountain ? getTimeZone(mountain) : deviceInfo.getLocale().timeZone;
  const [defaultValues] = useState((): MeetupInput =>
    meetup
      ? toMeetupInput(meetup)
      : {
          ...EMPTY_INPUT,
          mountainId: mountain?.id ?? '',
          localStart: getDefaultStart(nowMs, timeZone),
        },
  );
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues,
    resolver: valibotResolver(meetupInputSchema),
    mode: 'onChange',
  });

  // An unchanged localStart is valid even when it is in the past.
  const localStart = useWatch({ control, name: 'localStart' });
  const isStartUnchanged = meetup !== undefined && localStart === defaultValues.localStart;
  const startProblem = isStartUnchanged ? null : findStartProblem(localStart, timeZone, nowMs);

  function selectTrail(selectedTrail: Meetup['trail']): void {
    setTrail(selectedTrail);
    setValue('trailId', selectedTrail?.id ?? null, { shouldDirty: true });
  }

  function selectMountain(selectedMountain: Mountain): void {
    if (selectedMountain.id === mountain?.id) return;
    setMountain(selectedMountain);
    setValue('mountainId', selectedMountain.id, { shouldDirty: true, shouldValidate: true });
    setValue('meetingPosition', null, { shouldDirty: true });
    selectTrail(null);
  }

  const submitForm = handleSubmit(async (input) => {
    if (startProblem === null && (await requestTermsAcceptance())) saving.mutate(input);
  });

  return {
    control,
    mountain,
    trail,
    timeZone,
    nowMs,
    startProblem,
    selectMountain,
    selectTrail,
    minCapacity: Math.max(MIN_MEETUP_CAPACITY, meetup?.participantCount ?? 0),
    isDirty: formState.isDirty,
    isRejected:
      (Object.keys(formState.errors).length > 0 || startProblem !== null) &&
      formState.submitCount > 0,
    isSaving: saving.isPending,
    savedMeetup: saving.data,
    saveMeetup: () => submitForm().catch(showError),
  };
}
