import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export default function AuthLayout(): ReactElement {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      {/* The group opens on its first screen, which redirects to sign-in once it is completed. */}
      <Stack.Screen name="onboarding/index" />
    </Stack>
  );
}
