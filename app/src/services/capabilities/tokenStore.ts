/** Keeps the session token in the platform keychain or keystore. */
export interface TokenStore {
  /** Resolves to null when no token is stored. */
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  /** Succeeds when no token is stored. */
  deleteToken(): Promise<void>;
}
