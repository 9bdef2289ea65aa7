import { requestSignInCodeEndpoint, verifySignInCodeEndpoint } from '@hiking/api/auth';
import { SECOND_MS } from '@hiking/domain/time';
import { useMutation } from '@tanstack/react-query';
import { useAppRuntime } from '../../runtime/runtime-context';

/** Sends a sign-in code to an address. The result holds the earliest time for another code. */
export function useRequestSignInCode() {
  const { api, preferences, services } = useAppRuntime();

  return useMutation({
    async mutationFn(email: string) {
      const { lang } = preferences.getUserSettings();
      const { resendAfterSec } = await api.request(requestSignInCodeEndpoint, {
        body: { email, lang },
      });
      return { email, resendAtMs: services.clock.getTimeMs() + resendAfterSec * SECOND_MS };
    },
  });
}

/** Exchanges a sign-in code for a session and starts it. */
export function useVerifySignInCode(email: string) {
  const { api, preferences, session } = useAppRuntime();

  return useMutation({
    async mutationFn(code: string) {
      const body = { email, code, ...preferences.getUserSettings() };
      const { sessionToken, user } = await api.request(verifySignInCodeEndpoint, { body });
      const isRenewal = session.store.getState().session !== null;
      if (!isRenewal) await preferences.adoptAccountPreferences(user);
      await session.startSession(sessionToken, user);
    },
  });
}
