import {
  appleSignInRequestSchema,
  googleSignInRequestSchema,
  type SignInProof,
} from '@furrow/core';
import type { ApiClient } from '@furrow/mobile/adapters/api/apiClient';
import type {
  IdentityProvider,
  IdentityProviderName,
} from '@furrow/mobile/adapters/identity/identityProvider';

async function computeSha256Hex(text: string): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Gets its tokens from the dev server's issuers, so the server's real verifiers check them. */
export class FakeIdentityProvider implements IdentityProvider {
  constructor(
    readonly name: IdentityProviderName,
    private readonly apiClient: ApiClient,
    /** The account chooser. Null cancels. */
    public chooseEmail: () => Promise<string | null> = async () => null,
  ) {}

  async requestProof(): Promise<SignInProof | null> {
    const email = await this.chooseEmail();
    if (!email) return null;
    return this.name === 'google' ? this.requestGoogleProof(email) : this.requestAppleProof(email);
  }

  private async requestGoogleProof(email: string): Promise<SignInProof> {
    const credential = await this.apiClient.sendRequest({
      method: 'POST',
      path: '/dev/google/credentials',
      body: { email },
      responseSchema: googleSignInRequestSchema,
    });
    return { provider: 'google', ...credential };
  }

  private async requestAppleProof(email: string): Promise<SignInProof> {
    const nonce = crypto.randomUUID();
    const credential = await this.apiClient.sendRequest({
      method: 'POST',
      path: '/dev/apple/credentials',
      body: { email, nonce: await computeSha256Hex(nonce) },
      responseSchema: appleSignInRequestSchema.omit({ nonce: true }),
    });
    return { provider: 'apple', ...credential, nonce };
  }
}
