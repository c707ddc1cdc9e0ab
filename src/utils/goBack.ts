import { router } from 'expo-router';

/** Closes the current screen. A screen that a link opened has no history and leads to Drive. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
