import { COLORS } from '@furrow/theme';
import { DarkTheme, ThemeProvider, type Theme } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { UiProviders } from '../components/layout/UiProviders';
import { RootNavigator } from '../components/navigation/RootNavigator';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    primary: COLORS.accent,
    background: COLORS.background,
    card: COLORS.background,
    text: COLORS.foreground,
    border: COLORS.divider,
    notification: COLORS.error,
  },
};

export { CrashScreen as ErrorBoundary } from '../components/layout/CrashScreen';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <StatusBar style="light" />
      <UiProviders>
        <RootNavigator />
      </UiProviders>
    </ThemeProvider>
  );
}
