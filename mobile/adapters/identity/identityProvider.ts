import type { SignInProof } from '@furrow/core';
import type { ComponentType } from 'react';

export type IdentityProviderName = Exclude<SignInProof['provider'], 'email'>;

export interface IdentityProvider {
  name: IdentityProviderName;
  /** Shows the provider's account chooser. Resolves to null when the user cancels it. */
  requestProof(): Promise<SignInProof | null>;
}

export interface ProviderButtonProps {
  height: number;
  onPress: () => void;
}

/** "Continue with Apple", drawn by the system. */
export type AppleButton = ComponentType<ProviderButtonProps>;
