import { fireEvent, screen } from '@testing-library/react-native';

import { createTestApp } from '../../../test-utils/createTestApp';
import { insertPermission } from '../../../test-utils/insertPermission';
import { pressButton } from '../../../test-utils/pressButton';
import { renderApp } from '../../../test-utils/renderApp';

async function fillPaperAgreement() {
  const app = await createTestApp();
  app.adapters.photoPicker.selectedUris = ['file:///letter.jpg'];
  await renderApp(app, '/permissions');
  await pressButton('I already have permission');
  fireEvent.press(screen.getByText('On paper'));
  await pressButton('Gallery');
  fireEvent.changeText(screen.getByLabelText('Site name'), 'Home Close');
  fireEvent.changeText(screen.getByLabelText('Landowner'), 'Hill Farm');
  return app;
}

function listPhotoPaths({ adapters }) {
  return [...adapters.fileStore.contentsByPath.keys()].filter((path) => path.endsWith('.jpg'));
}

test('records a paper agreement with its photo, and without a boundary or last day', async () => {
  const app = await fillPaperAgreement();

  await pressButton('Save permission');
  await pressButton('Home Close, On paper, Hill Farm, Until further notice');

  expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  expect(listPhotoPaths(app)).toHaveLength(1);
});

test('deletes the photo of a discarded form', async () => {
  const app = await fillPaperAgreement();

  await pressButton('Close');
  await pressButton('Discard');

  expect(listPhotoPaths(app)).toEqual([]);
});

describe('a verbal agreement', () => {
  beforeEach(async () => {
    const app = await createTestApp();
    const { id } = await insertPermission(app, { status: 'granted', agreementType: 'verbal' });
    await renderApp(app, `/permissions/${id}`);
  });

  test('is not displayed as granted or signed', () => {
    expect(screen.getByText('Your own record')).toBeOnTheScreen();
    expect(screen.queryByText(/Granted|signed by/)).toBeNull();
  });

  test('can be edited', async () => {
    await pressButton('Edit');
    fireEvent.changeText(screen.getByLabelText('Site name'), 'Home Close');

    await pressButton('Save permission');

    expect(screen.getByText('Home Close')).toBeOnTheScreen();
  });
});
