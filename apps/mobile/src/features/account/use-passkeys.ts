import { hasErrorCode } from '@hiking/api/errors';
import {
  deletePasskeyEndpoint,
  listPasskeysEndpoint,
  registerPasskeyEndpoint,
  signInWithPasskeyEndpoint,
  startPasskeyRegistrationEndpoint,
  startPasskeySignInEndpoint,
} from '@hiking/api/passkeys';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccountRuntime, useAppRuntime } from '../../runtime/runtime-context';
import { useOverlays } from '../../ui';
import { useStartSession } from '../session/use-start-session';

const PASSKEYS_QUERY_KEY = ['passkeys'];

export function usePasskeyList() {
  const { api } = useAccountRuntime();
  const { showError } = useOverlays();
  const query = useQuery({
    queryKey: PASSKEYS_QUERY_KEY,
    queryFn: async () => (await api.request(listPasskeysEndpoint, {})).passkeys,
  });
  const removal = useMutation({
    mutationFn: (passkeyId: string) =>
      api.request(deletePasskeyEndpoint, { params: { passkeyId } }),
    onError: showError,
    onSettled: () => query.refetch(),
  });
  return { query, removal };
}

/** Creates a passkey on this phone, registers it, and tells the user the result. */
export function useAddPasskey() {
  const { t } = useTranslation('account');
  const { queryClient, services, session } = useAppRuntime();
  const { api } = useAccountRuntime();
  const { showError, showToast } = useOverlays();

  return useMutation({
    async mutationFn() {
      const { challengeId, options } = await api.request(startPasskeyRegistrationEndpoint, {});
      const credential = await services.passkeyAuthenticator.createPasskey(options);
      if (typeof credential === 'string') return credential;
      const body = { challengeId, credential, deviceName: services.deviceInfo.getModelName() };
      await api.request(registerPasskeyEndpoint, { body });
      await queryClient.invalidateQueries({ queryKey: PASSKEYS_QUERY_KEY });
      return 'added' as const;
    },
    async onSuccess(result) {
      if (result === 'canceled') return;
      showToast({
        message: t(`passkeys.results.${result}`),
        tone: result === 'unavailable' ? 'danger' : 'success',
      });
      await session.endPasskeyOffer();
    },
    onError: showError,
  });
}

export function usePasskeySignIn() {
  const { t } = useTranslation('account');
  const { api, services } = useAppRuntime();
  const { showError, showToast } = useOverlays();
  const startSession = useStartSession('passkey');

  function suggestEmailSignIn(): void {
    showToast({ title: t('passkeys.notFoundTitle'), message: t('passkeys.notFoundMessage') });
  }

  return useMutation({
    async mutationFn() {
      const { challengeId, options } = await api.request(startPasskeySignInEndpoint, {});
      const credential = await services.passkeyAuthenticator.signChallenge(options);
      if (credential === 'canceled') return;
      if (typeof credential === 'string') return suggestEmailSignIn();
      const body = { challengeId, credential, deviceName: services.deviceInfo.getModelName() };
      await startSession(await api.request(signInWithPasskeyEndpoint, { body }));
    },
    onError: (error) => (hasErrorCode(error, 'notFound') ? suggestEmailSignIn() : showError(error)),
  });
}
