import type { TokenStore } from '@furrow/mobile/adapters/tokenStore/tokenStore';

export class FakeTokenStore implements TokenStore {
  private token: string | null = null;
  private revocationQueue: string[] = [];

  async readToken(): Promise<string | null> {
    return this.token;
  }

  async writeToken(token: string): Promise<void> {
    this.token = token;
  }

  async deleteToken(): Promise<void> {
    this.token = null;
  }

  async readRevocationQueue(): Promise<string[]> {
    return this.revocationQueue;
  }

  async writeRevocationQueue(tokens: string[]): Promise<void> {
    this.revocationQueue = tokens;
  }
}
