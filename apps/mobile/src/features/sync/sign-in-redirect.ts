const SIGN_IN_REDIRECT_PATTERN = /^(weft:\/)?\/+oauth\/dropbox\b/;

/**
 * Android delivers the OAuth redirect to the router as well as to expo-auth-session. Returning null
 * keeps the current screen. If the redirect has launched the app, its sign-in no longer exists.
 */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!SIGN_IN_REDIRECT_PATTERN.test(path)) return path;
  return initial ? '/settings/sync' : null;
}
