import { router } from 'expo-router';

/** Falls back to the list for a screen that a link opened with nothing beneath it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
