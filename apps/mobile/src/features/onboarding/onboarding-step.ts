import type { CachedSession } from '../session/session-store';

type OnboardingStep = 'signIn' | 'displayName' | 'permissions' | 'complete';

export function getOnboardingStep(session: CachedSession | null): OnboardingStep {
  if (session === null) return 'signIn';
  if (session.user.displayName === '') return 'displayName';
  return session.isOnboarding ? 'permissions' : 'complete';
}
