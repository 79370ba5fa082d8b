/** Holds the session token in the platform's keychain. */
export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
  /** The tokens of ended sessions that the server has not revoked yet. */
  readRevocationQueue(): Promise<string[]>;
  writeRevocationQueue(tokens: string[]): Promise<void>;
}
