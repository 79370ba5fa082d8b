import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** A screen opened by a deep link can have no history, and then goes to the first screen. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => {
    if (router.canGoBack()) router.back();
    else router.replace('/');
  }, [router]);
}
