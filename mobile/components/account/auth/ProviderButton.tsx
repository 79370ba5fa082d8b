import type { SignInIntent } from '@furrow/core';
import type { ReactElement } from 'react';

import type { IdentityProvider } from '../../../adapters/identity/identityProvider';
import { useProviderSignIn } from '../../../hooks/account/useProviderSignIn';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useAdapters } from '../../../hooks/useServices';
import { GoogleButton } from './GoogleButton';

/** The label of Apple's button follows its height, and not the user's text size. */
const BUTTON_HEIGHTS = { regular: 52, largeText: 68 };

export function ProviderButton({
  provider,
  intent,
}: {
  provider: IdentityProvider;
  intent: SignInIntent;
}): ReactElement {
  const { AppleButton } = useAdapters();
  const startSignIn = useProviderSignIn(provider, intent);
  const height = BUTTON_HEIGHTS[useIsLargeText() ? 'largeText' : 'regular'];
  const BrandButton = provider.name === 'apple' ? AppleButton : GoogleButton;

  return <BrandButton height={height} onPress={startSignIn} />;
}
