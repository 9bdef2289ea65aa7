import { requestSignInCodeEndpoint, verifySignInCodeEndpoint } from '@hiking/api/auth';
import { SECOND_MS } from '@hiking/domain/time';
import { useMutation } from '@tanstack/react-query';
import { useAppRuntime } from '../../runtime/runtime-context';
import { useStartSession } from '../session/use-start-session';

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
  const { api, preferences, services } = useAppRuntime();
  const startSession = useStartSession('email');

  return useMutation({
    async mutationFn(code: string) {
      const deviceName = services.deviceInfo.getModelName();
      const body = { email, code, deviceName, ...preferences.getUserSettings() };
      await startSession(await api.request(verifySignInCodeEndpoint, { body }));
    },
  });
}
