import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { Screen } from '../components/layout/Screen';
import { createTestApp } from './createTestApp';
import { reportFix } from './findDrafts';
import { advanceTimers, renderApp } from './renderApp';

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers(0);
}

/** Launches the app with an empty Map tab, then opens `url` if there is one. */
export async function openScreen(app, url) {
  const { getPathname } = await renderApp(app, '/', { '(account)/(tabs)/index': () => <Screen /> });
  if (url) act(() => router.push(url));
  await advanceTimers(0);
  return { ...app, getPathname };
}

export async function openLogFind() {
  const app = await createTestApp();
  reportFix(app);
  return openScreen(app, '/log-find');
}
