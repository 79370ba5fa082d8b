import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildFindInput } from '../../../test-utils/buildFindInput';
import { createAppWithRules, SILVER_HOOK } from '../../../test-utils/complianceRules';
import { createTestApp } from '../../../test-utils/createTestApp';
import { reportFix } from '../../../test-utils/findDrafts';
import { openLogFind, openScreen, typeText } from '../../../test-utils/findScreens';
import { pressControl } from '../../../test-utils/pressButton';
import { setProState } from '../../../test-utils/setProState';

async function openFind(app, fields) {
  const find = await app.account.findService.createFind(buildFindInput(fields));
  await openScreen(app, `/find/${find.id}`);
}

function openCoin(app, estAge) {
  return openFind(app, { estAge });
}

describe('the find form', () => {
  test.each([
    ['c. 1600', 'About 427 years old'],
    ['Roman', 'Up to 1,984 years old'],
    ['really old', /^Counts as age unknown/],
  ])('shows its reading of "%s"', async (estAge, expectedHint) => {
    await openLogFind();

    await typeText('Estimated age', estAge);

    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
  });

  test('asks for the region after saving, and then shows the result of that find', async () => {
    const app = await createAppWithRules({ region: null });
    reportFix(app);
    await openScreen(app, '/log-find');
    await pressControl('Coin', 'radio');
    await pressControl('Save find');

    await pressControl(/Where do you detect/);
    await pressControl(/France/, 'radio');

    expect(screen.getByText('Possibly reportable')).toBeOnTheScreen();
  });

  test('shows the notice when a quick find is completed', async () => {
    const app = await createAppWithRules();
    await app.account.findService.createFind(
      buildFindInput({
        huntId: crypto.randomUUID(),
        category: 'other',
        source: 'watch',
        needsCompletion: true,
      }),
    );
    await openScreen(app, '/watch/complete');

    await pressControl('Coin', 'radio');
    await pressControl('Save and finish');

    expect(screen.getByText('Possibly reportable')).toBeOnTheScreen();
  });
});

describe('Find Detail', () => {
  test('shows the reading beside the estimated age', async () => {
    await openCoin(await createTestApp(), 'c. 1600');

    expect(screen.getByText('c. 1600 · about 427 years')).toBeOnTheScreen();
  });

  test('opens the source of the matching rule', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await openCoin(await createAppWithRules(), '400 years');

    await pressControl(/Possibly reportable/);
    await pressControl('Source for England and Wales: Museum', 'link');

    expect(openUrl).toHaveBeenCalledWith('https://example.com/rules');
  });

  test('says that no match is not legal clearance', async () => {
    await openCoin(await createAppWithRules(), '1971');

    expect(screen.getByText(/isn’t legal clearance/)).toBeOnTheScreen();
  });

  test("follows a correction of the find's region", async () => {
    await openCoin(await createAppWithRules(), '1971');
    await pressControl(/No rule matched/);
    await pressControl('Found somewhere else?');

    await pressControl(/France/, 'radio');

    expect(screen.getByText('Possibly reportable')).toBeOnTheScreen();
  });

  test('warns of a depth beyond the legal limit', async () => {
    await openFind(await createAppWithRules({ region: 'netherlands' }), { depthCm: 35 });

    expect(screen.getByText(/legal limit for digging here is 30 cm/)).toBeOnTheScreen();
  });

  test('shows the result of an earlier find once the user has Pro', async () => {
    const app = await createAppWithRules({ proState: 'free' });
    await openCoin(app, '400 years');

    await act(() => setProState(app, 'active'));

    expect(screen.getByText('Possibly reportable')).toBeOnTheScreen();
  });

  test('hides the result when Pro lapses', async () => {
    const app = await createAppWithRules();
    await openCoin(app, '400 years');

    await act(() => setProState(app, 'lapsed'));

    expect(screen.queryByText('Possibly reportable')).toBeNull();
    expect(screen.getByText('Is it reportable?')).toBeOnTheScreen();
  });

  test('says when the rules have not been downloaded', async () => {
    const app = await createTestApp();
    await app.account.preferencesService.updatePreferences({ region: 'ireland' });
    await setProState(app, 'active');

    await openCoin(app, '400 years');

    expect(screen.getByText('Not checked yet')).toBeOnTheScreen();
  });
});

describe('likely treasure', () => {
  test('is shown with its reason and deadline once the metal is chosen', async () => {
    await openFind(await createAppWithRules(), { ...SILVER_HOOK, material: null });

    await pressControl('Silver', 'radio');

    expect(screen.getByRole('heading', { name: 'Report by Sat 16 Jan' })).toBeOnTheScreen();
    expect(screen.getByText(/^It is silver, isn’t a coin/)).toBeOnTheScreen();
  });

  test('links several old coins to the hoard guidance, without Pro', async () => {
    await openFind(await createTestApp(), { estAge: 'Roman', quantity: 3 });

    await pressControl(/Could it be a hoard/);

    expect(screen.getByText('Stop digging as soon as you suspect a hoard.')).toBeOnTheScreen();
  });
});

describe('the region picker', () => {
  test('says where searching needs a permit before that region is chosen', async () => {
    await openScreen(await createAppWithRules({ proState: 'free' }), '/region');

    expect(screen.getByText('Searching needs consent.')).toBeOnTheScreen();
  });

  test('says when the rules cannot be downloaded', async () => {
    await openScreen(await createTestApp(), '/region');

    expect(screen.getByText('Couldn’t get the rules')).toBeOnTheScreen();
  });
});
