import { router } from 'expo-router';

/** After a deep link there is nothing to go back to, so Back leads home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
