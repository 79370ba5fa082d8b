import type { SignInIntent } from '@furrow/core';
import type { ReactElement } from 'react';

import type { IdentityProvider } from '../../../adapters/identity/identityProvider';
import { useProviderSignIn } from '../../../hooks/account/useProviderSignIn';
import { useAdapters } from '../../../hooks/useServices';
import { GoogleButton } from './GoogleButton';

const BUTTON_HEIGHT = 52;

export function ProviderButton({
  provider,
  intent,
}: {
  provider: IdentityProvider;
  intent: SignInIntent;
}): ReactElement {
  const { AppleButton } = useAdapters();
  const startSignIn = useProviderSignIn(provider, intent);
  const BrandButton = provider.name === 'apple' ? AppleButton : GoogleButton;

  return <BrandButton height={BUTTON_HEIGHT} onPress={startSignIn} />;
}
