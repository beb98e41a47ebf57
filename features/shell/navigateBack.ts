import { router } from 'expo-router';

/** Falls back to Today when a link opened the screen with no history behind it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
