export interface AppleCredential {
  identityToken: string;
  /** Apple sends the name on the first sign-in only. */
  displayName: string | null;
}

/** Each function resolves to null when the user cancels. */
export interface PlatformSignIn {
  /** Present on iOS. `nonce` becomes the token's `nonce` claim unchanged. */
  requestAppleCredential?: (nonce: string) => Promise<AppleCredential | null>;
  /** Opens `url` in the system browser, and resolves to the redirect that matches `returnUrl`. */
  openAuthSession: (url: string, returnUrl: string) => Promise<string | null>;
}
