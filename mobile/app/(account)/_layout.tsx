import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { FindNumberToasts } from '../../components/finds/FindNumberToasts';
import { DraftRecovery } from '../../components/finds/form/DraftRecovery';
import { NotificationLinks } from '../../components/navigation/NotificationLinks';
import { AnswerToasts } from '../../components/permissions/AnswerToasts';
import { MilestonePrompts } from '../../components/progress/MilestonePrompts';
import { WatchArrivalToasts } from '../../components/watch/WatchArrivalToasts';
import { CurrentAccountContext } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';

/** Keeps the tabs beneath a screen that a deep link opens. */
export const unstable_settings = { anchor: '(tabs)' };

export default function AccountLayout(): ReactElement | null {
  const session = useSession();
  if (session.status !== 'signedIn') return null;

  return (
    // `key` discards all screen state when `session.user.id` changes.
    <CurrentAccountContext key={session.user.id} value={session.account}>
      {/* iOS 26 otherwise goes back on a swipe anywhere, which competes with maps and sliders. */}
      <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="log-find" options={{ animation: 'slide_from_bottom' }} />
        <Stack.Screen name="find/[id]/edit" options={{ animation: 'slide_from_bottom' }} />
        {/* The start handle is inside the area of iOS's back gesture. */}
        <Stack.Screen
          name="hunt/[id]/trim"
          options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
        />
        <Stack.Screen name="permissions/new" options={{ animation: 'slide_from_bottom' }} />
        <Stack.Screen name="permissions/[id]/edit" options={{ animation: 'slide_from_bottom' }} />
        <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
        <Stack.Screen name="watch/complete" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
      <AnswerToasts />
      <FindNumberToasts />
      <DraftRecovery />
      <MilestonePrompts />
      <NotificationLinks />
      <WatchArrivalToasts />
    </CurrentAccountContext>
  );
}
