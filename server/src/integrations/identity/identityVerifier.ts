export interface VerifiedIdentity {
  provider: string;
  subject: string;
  email?: string;
  /** True only when the provider is authoritative for `email`. */
  emailVerified: boolean;
  name?: string;
}

export interface GoogleCodeGrant {
  authorizationCode: string;
  codeVerifier: string;
  redirectUri: string;
}

export interface IdentityVerifier {
  /** Resolves to undefined for an invalid token; rejects when the provider is down. */
  verifyIdToken(
    idToken: string,
    nonce?: string,
  ): Promise<VerifiedIdentity | undefined>;
  /** Resolves to the ID token, or to undefined when Google rejects `grant`. */
  exchangeGoogleCode(grant: GoogleCodeGrant): Promise<string | undefined>;
  /** Returns the refresh token that account deletion has to revoke. */
  exchangeAppleCode(authorizationCode: string): Promise<string>;
  revokeAppleToken(refreshToken: string): Promise<void>;
}
