import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Goes to `/` when `canGoBack` is false, as it is on a screen that a deep link opened. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => {
    if (router.canGoBack()) router.back();
    else router.replace('/');
  }, [router]);
}
