import { pressButton } from '../support/findSteps';
import { test } from '../support/fixtures';
import {
  startRecordedHunt,
  insertRemoteHunt,
  recordFinishedHunt,
  STACKED_MARKERS,
} from '../support/huntRecords';
import { endHunt } from '../support/liveHunt';

test('hunt detail and summary', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('sample', { route: '/history' });
  await phone
    .getByRole('button', { name: /^Long Meadow/ })
    .first()
    .click();
  await captureScreen('hunt-detail');

  await phone.getByRole('slider').click();
  await captureScreen('hunt-detail-replay');

  await phone.getByRole('button', { name: 'Show full list' }).click();
  await captureScreen('hunt-detail-list');

  await phone.getByRole('button', { name: 'View summary' }).click();
  await phone.getByRole('img', { name: 'Heatmap' }).waitFor();
  await captureScreen('hunt-summary');

  await phone.getByRole('button', { name: 'About these figures' }).click();
  await captureScreen('hunt-summary-guide');

  await phone.getByRole('button', { name: 'Close', exact: true }).click();
  await phone.getByRole('button', { name: 'Trim hunt' }).scrollIntoViewIfNeeded();
  await captureScreen('hunt-summary-end');

  await phone.getByRole('button', { name: /Weigh the trash|Bag of trash/ }).click();
  await captureScreen('hunt-summary-weight');
});

test('hunt summary states', async ({ preview, phone, captureScreen }) => {
  await preview.startAs('new', { route: '/history' });
  const shortHuntId = await recordFinishedHunt(preview, [{ walkM: 15 }]);
  const pausedHuntId = await recordFinishedHunt(preview, [
    { walkM: 300 },
    { digMinutes: 5 },
    { find: { category: 'trash' } },
    { walkM: 200 },
    { pauseMinutes: 12 },
    { walkM: 300 },
  ]);
  await preview.setGpsSignal('off');
  const noFixHuntId = await recordFinishedHunt(preview, [{ digMinutes: 3 }]);

  const huntIdsByName = {
    short: shortHuntId,
    paused: pausedHuntId,
    'no-fix': noFixHuntId,
    rough: await insertRemoteHunt(preview, pausedHuntId, {
      activeSeconds: 600,
      trackKey: `track-${pausedHuntId}.csv`,
    }),
    'no-track-file': await insertRemoteHunt(preview, pausedHuntId, { siteName: null }),
  };
  // The third hunt that is not empty opens the rating prompt.
  await preview.answerPrompt('Not now');

  for (const [name, huntId] of Object.entries(huntIdsByName)) {
    await preview.openRoute(`/hunt/${huntId}/summary`);
    if (name === 'rough') await phone.getByText('These figures are rough').scrollIntoViewIfNeeded();
    await captureScreen(`hunt-summary-${name}`);
  }

  await phone.getByRole('button', { name: 'View hunt' }).click();
  await captureScreen('hunt-detail-no-track-file');

  await preview.openRoute(`/hunt/${noFixHuntId}`);
  await captureScreen('hunt-detail-no-fix');
  await pressButton(phone, 'View summary');
  await pressButton(phone, 'Discard hunt');
  await captureScreen('hunt-summary-discard');
  await pressButton(phone, 'Cancel');
  const openHuntId = await insertRemoteHunt(preview, noFixHuntId, {
    status: 'recording',
    endedAt: null,
  });
  await preview.openRoute(`/hunt/${openHuntId}`);
  await captureScreen('hunt-detail-other-phone');
  await preview.openRoute('/hunt/unknown');
  await captureScreen('hunt-detail-not-found');

  const account = await preview.getAccount();
  await account.evaluate(({ adapters: { fileStore } }) => {
    fileStore.readText = (path) => Promise.reject(new Error(`Cannot read ${path}`));
  });
  await preview.openRoute(`/hunt/${pausedHuntId}/summary`);
  await phone.getByText('Couldn’t open the full trail').scrollIntoViewIfNeeded();
  await captureScreen('hunt-summary-unreadable-track');

  await phone.getByRole('button', { name: 'View hunt' }).click();
  await captureScreen('hunt-detail-unreadable-track');
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('a park hunt', async ({ preview, phone, captureScreen }) => {
    await preview.startAs('new');
    const account = await preview.getAccount();
    await account.evaluate(({ preferencesService }) =>
      preferencesService.updatePreferences({ unitSystem: 'imperial' }),
    );
    await startRecordedHunt(preview, [
      { walkM: 30 },
      { find: { category: 'trash', findNumber: null } },
      { flagNote: 'Deep' },
      { walkM: 10 },
      { find: { title: 'Wheat penny', depthCm: 11.43 } },
      { flagNote: 'Under a root' },
    ]);
    await pressButton(phone, /^Time/);
    await captureScreen('hunt-detail-live');
    await phone.getByRole('switch', { name: 'Show trash' }).click();
    await phone.getByText('Under a root').scrollIntoViewIfNeeded();
    await captureScreen('hunt-detail-trash');

    await pressButton(phone, 'Add find');
    await pressButton(phone, /Today/);
    await captureScreen('log-find-origin-12-hour');
    await pressButton(phone, 'Done');
    await phone.getByRole('dialog').waitFor({ state: 'detached' });
    await pressButton(phone, 'Close');
    await pressButton(phone, 'Back');
    await endHunt(phone);
    await pressButton(phone, /^Flags to dig/);
    await captureScreen('hunt-summary-flags');
    await pressButton(phone, 'Close');
    await pressButton(phone, 'Trim hunt');
    await phone.getByRole('slider', { name: 'End time' }).waitFor();
    await captureScreen('trim-12-hour');
  });
});

test.describe('hunt sheets', () => {
  test.beforeEach(async ({ preview }) => {
    await preview.startAs('new', { route: '/history' });
    await preview.openRoute(`/hunt/${await recordFinishedHunt(preview, STACKED_MARKERS)}`);
  });

  test('markers', async ({ phone, captureScreen }) => {
    const markerStack = phone.getByRole('button', { name: 'more here' });
    await markerStack.click({ force: true });
    await captureScreen('marker-list');

    await phone.getByRole('dialog').getByRole('button', { name: 'Denarius' }).click();
    await phone.getByRole('button', { name: 'View find' }).waitFor();
    await captureScreen('marker-find');

    await phone.getByRole('button', { name: 'Close' }).click();
    await pressButton(phone, /^Flag 1/);
    await captureScreen('marker-flag');

    await phone.getByRole('button', { name: 'Delete flag' }).click();
    await phone.getByText('Delete this flag?').waitFor();
    await captureScreen('marker-flag-delete');

    await phone.getByRole('button', { name: 'Cancel' }).click();
    await phone.getByRole('textbox').fill('More below. Bring the big spade.');
    await captureScreen('marker-flag-edited');
  });

  test('options', async ({ phone, captureScreen }) => {
    await phone.getByRole('button', { name: 'Hunt options' }).click();
    await captureScreen('hunt-options');

    await phone.getByRole('button', { name: 'Edit name and notes' }).click();
    await phone.getByRole('textbox', { name: 'Site name' }).fill('Long Meadow '.repeat(11));
    await phone.getByRole('button', { name: 'Save' }).click();
    await captureScreen('hunt-edit-error');

    await phone.getByRole('button', { name: 'Close' }).click();
    await phone.getByText('Discard your changes?').waitFor();
    await captureScreen('hunt-edit-discard');

    await phone.getByRole('button', { name: 'Discard' }).click();
    await phone.getByRole('button', { name: 'Hunt options' }).click();
    await phone.getByRole('button', { name: 'Delete hunt' }).click();
    await phone.getByText('Delete this hunt?').waitFor();
    await captureScreen('hunt-delete');
  });
});
