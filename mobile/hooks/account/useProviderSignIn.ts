import type { SignInIntent } from '@furrow/core';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { IdentityProvider } from '../../adapters/identity/identityProvider';
import { useAsyncAction } from '../useAsyncAction';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

/** Returns the press handler of the provider's button. The verify screen shows the outcome. */
export function useProviderSignIn(provider: IdentityProvider, intent: SignInIntent): () => void {
  const { t } = useTranslation();
  const router = useRouter();
  const { authService } = useServices();
  const { showToast } = useToast();
  const textValues = { provider: t(`account.auth.providers.${provider.name}`) };

  const [startSignIn] = useAsyncAction(
    'requestIdentityProof',
    async () => {
      const proof = await provider.requestProof();
      if (!proof) {
        showToast({ kind: 'info', message: t('account.auth.providers.canceled', textValues) });
        return;
      }
      void authService.submitProof(proof, intent);
      router.navigate('/verify');
    },
    t('account.auth.providers.failed', textValues),
  );

  return startSignIn;
}
