import { isOAuthRedirect } from '@/services/googleSignIn';

/** Google's redirect belongs to the pending sign-in. Returning null keeps the router on its current screen. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!isOAuthRedirect(path)) return path;
  return initial ? '/' : null;
}
