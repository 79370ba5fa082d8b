import { act, screen } from '@testing-library/react-native';

import { buildFindInput } from '../../../test-utils/buildFindInput';
import { createTestApp } from '../../../test-utils/createTestApp';
import { renderApp } from '../../../test-utils/renderApp';

test('names the new label of a find that gained a suffix', async () => {
  const app = await createTestApp();
  const { findService } = app.account;
  const find = await findService.createFind(
    buildFindInput({ findNumber: 12, findNumberSuffix: 'b' }),
  );
  await renderApp(app, '/more');

  await act(async () => findService.suffixStore.setState({ unannouncedFindIds: [find.id] }));

  expect(screen.getByText('Two finds were No. 12. Mark the later bag 12b.')).toBeOnTheScreen();
});
