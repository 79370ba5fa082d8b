import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeAdapters } from '../../../../dev/fakes/createFakeAdapters';
import { buildFindInput } from '../../../test-utils/buildFindInput';
import { createTestApp, TEST_START_MS } from '../../../test-utils/createTestApp';
import { reportFix } from '../../../test-utils/findDrafts';
import { openLogFind, openScreen, typeText } from '../../../test-utils/findScreens';
import { pressControl } from '../../../test-utils/pressButton';
import { setProState } from '../../../test-utils/setProState';

const RULE = {
  category: 'coin',
  minAgeYears: null,
  cutoffYear: null,
  message: 'Tell the museum.',
  sourceName: 'Museum',
  sourceUrl: 'https://example.com/rules',
};
const REGIONS = [
  {
    id: 'england-wales',
    name: 'England and Wales',
    permitNotice: null,
    rules: [{ ...RULE, minAgeYears: 200 }],
  },
  { id: 'ireland', name: 'Ireland', permitNotice: 'Searching needs consent.', rules: [RULE] },
];

async function createAppWithRules({ region = 'england-wales', proState = 'active' } = {}) {
  const adapters = createFakeAdapters(TEST_START_MS);
  await adapters.keyValueStore.setItem('complianceRules', JSON.stringify({ regions: REGIONS }));
  const app = await createTestApp(adapters);
  await app.account.preferencesService.updatePreferences({ region });
  await setProState(app, proState);
  return app;
}

async function openCoin(app, estAge) {
  const find = await app.account.findService.createFind(buildFindInput({ estAge }));
  await openScreen(app, `/find/${find.id}`);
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
    await pressControl(/Ireland/, 'radio');

    expect(screen.getByText('Possibly reportable')).toBeOnTheScreen();
  });

  test('shows the notice when a quick find is completed', async () => {
    const app = await createAppWithRules();
    await app.account.findService.createFind(
      buildFindInput({ category: 'other', source: 'watch', needsCompletion: true }),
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

    await pressControl('Source for England and Wales: Museum', 'link');

    expect(openUrl).toHaveBeenCalledWith('https://example.com/rules');
  });

  test('says that no match is not legal clearance', async () => {
    await openCoin(await createAppWithRules(), '1971');

    expect(screen.getByText(/isn’t legal clearance/)).toBeOnTheScreen();
  });

  test('follows a change of region', async () => {
    const app = await createAppWithRules();
    await openCoin(app, '1971');

    await act(() => app.account.preferencesService.updatePreferences({ region: 'ireland' }));

    expect(screen.getByText('Possibly reportable')).toBeOnTheScreen();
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
