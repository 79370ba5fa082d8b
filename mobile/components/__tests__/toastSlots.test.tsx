import { readdirSync } from 'node:fs';
import path from 'node:path';

import { act, screen } from '@testing-library/react-native';
import { router, type Href } from 'expo-router';
import { useEffect } from 'react';

import { useToast } from '../../hooks/useToast';
import { insertHunt } from '../../test-utils/buildFinishedHunt';
import { createTestApp } from '../../test-utils/createTestApp';
import { advanceTimers, renderComponent } from '../../test-utils/renderApp';
import { setProState } from '../../test-utils/setProState';

const ROUTES = readdirSync(path.join(__dirname, '../../app/(account)'), {
  recursive: true,
  encoding: 'utf8',
})
  .filter((filePath) => filePath.endsWith('.tsx') && !filePath.includes('_layout'))
  .map((filePath) => `/${filePath.replace(/\/?(index)?\.tsx$/, '')}`);

function ToastOnMount() {
  const { showToast } = useToast();
  useEffect(() => showToast({ message: 'Hunt saved' }), [showToast]);
  return null;
}

test.each(ROUTES)('%s shows the toast', async (route) => {
  const app = await createTestApp();
  await setProState(app, 'active');
  const hunt = await insertHunt(app);
  await renderComponent(app, ToastOnMount);

  act(() => router.push(route.replace('[id]', hunt.id) as Href));
  await advanceTimers(0);

  expect(screen.getByText('Hunt saved')).toBeOnTheScreen();
});
