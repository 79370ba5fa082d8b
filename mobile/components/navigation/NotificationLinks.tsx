import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useAdapters } from '../../hooks/useServices';

/** Opens the `route` of each local notification that the user taps. */
export function NotificationLinks(): null {
  const router = useRouter();
  const { notifier } = useAdapters();

  useEffect(
    () =>
      notifier.onNotificationPress((route) => {
        // The tabs are at the bottom of the stack, and `navigate` would mount them a second time.
        if (route === '/' && router.canDismiss()) router.dismissAll();
        router.navigate(route);
      }),
    [notifier, router],
  );

  return null;
}
