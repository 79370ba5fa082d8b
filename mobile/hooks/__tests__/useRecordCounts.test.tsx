import { screen } from '@testing-library/react-native';

import { buildFindInput } from '../../test-utils/buildFindInput';
import { createTestApp } from '../../test-utils/createTestApp';
import { renderApp } from '../../test-utils/renderApp';

test('counts finds by their quantity and without trash, as Progress does', async () => {
  const app = await createTestApp();
  await app.account.findService.createFind(buildFindInput({ quantity: 3 }));
  await app.account.findService.createFind(buildFindInput({ category: 'trash' }));

  await renderApp(app, '/account');

  expect(screen.getByLabelText('Finds: 3')).toBeOnTheScreen();
});
