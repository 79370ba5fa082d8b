import type { TokenStore } from '@furrow/mobile/adapters/tokenStore/tokenStore';

export class FakeTokenStore implements TokenStore {
  private token: string | null = null;

  async readToken(): Promise<string | null> {
    return this.token;
  }

  async writeToken(token: string): Promise<void> {
    this.token = token;
  }

  async deleteToken(): Promise<void> {
    this.token = null;
  }
}
