import { ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { UiProviders } from '../components/layout/UiProviders';
import { NAVIGATION_THEME } from '../components/navigation/navigationTheme';
import { RootNavigator } from '../components/navigation/RootNavigator';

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
