import { decideJoinRequestEndpoint, type RequestDecision } from '@hiking/api/meetups';
import { useAccountRuntime } from '../../../runtime/runtime-context';
import { useMeetupMutation } from '../use-meetup-mutation';

export function useRequestDecision(meetupId: string, userId: string) {
  const { api } = useAccountRuntime();
  const { mutate, isPending, variables } = useMeetupMutation((state: RequestDecision) =>
    api.request(decideJoinRequestEndpoint, { params: { meetupId, userId }, body: { state } }),
  );
  return { decideRequest: mutate, pendingDecision: isPending ? variables : null };
}
