import { CompactBar, useHasLargeText, useIsOnline } from '../../ui';
import { useSessionProblem } from './use-session-problem';

/** Offers the next step while the session is expired and the device is online. */
export function ExpiredSessionBar() {
  const problem = useSessionProblem();
  const hasLargeText = useHasLargeText();
  const isOnline = useIsOnline();

  if (problem === null || !isOnline) return null;
  return (
    <CompactBar
      icon={problem.icon}
      tone="warning"
      title={problem.title}
      detail={hasLargeText ? undefined : problem.action.label}
      onPress={problem.action.onPress}
    />
  );
}
