import type { OAuthProvider } from '#domain/api/oauth';

/** What a genuine, current ID token says. */
export interface IdClaims {
  subject: string;
  /** Which of our client ids it was issued to. */
  clientId: string;
  nonce: string;
  /** In lower case, if the provider has verified it. */
  email?: string;
  /** Whether the provider vouches that this person holds the address now, and not just once did. */
  isAuthoritative: boolean;
}

/** Apple's lasting permission for one of our client ids, to be revoked when the account goes. */
export interface Grant {
  clientId: string;
  refreshToken: string;
}

/** A call gives nothing for a bad token or code, and rejects if the provider is down. */
export interface IdentityProvider {
  verify(idToken: string): Promise<IdClaims | undefined>;
  probe(): Promise<void>;
}

export interface AppleProvider extends IdentityProvider {
  exchange(request: {
    code: string;
    clientId: string;
    redirectUri?: string;
  }): Promise<{ grant: Grant; idToken: string } | undefined>;
  revoke(grant: Grant): Promise<void>;
}

/** Holds the providers that are configured. */
export interface OAuth extends Partial<Record<OAuthProvider, IdentityProvider>> {
  apple?: AppleProvider;
  probe(): Promise<void>;
}
