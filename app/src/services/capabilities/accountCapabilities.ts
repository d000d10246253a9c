import type { Billing } from './billing';
import type { TokenStore } from './tokenStore';

/** The device capabilities and build settings that accounts and purchases need. */
export interface AccountCapabilities {
  readonly billing: Billing;
  readonly tokenStore: TokenStore;
  /** Address of the Akin server, without a trailing slash. */
  readonly apiBaseUrl: string;
  /** Version and build number, for example "1.0.0 (12)". */
  readonly appVersion: string;
}
