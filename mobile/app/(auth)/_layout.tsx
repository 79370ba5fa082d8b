import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export default function AuthLayout(): ReactElement {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      {/* The first screen is the initial route. It redirects to sign-in after onboarding. */}
      <Stack.Screen name="onboarding/index" />
    </Stack>
  );
}
