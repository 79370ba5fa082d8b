import path from 'node:path';

import { test as baseTest, DESKTOP_VIEWPORT } from '../support/watch';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
/** The last one stays selected. */
const DISPLAYS = {
  'wear-227-large': { watchDiameterDp: 227, isWatchTextLarge: true },
  'wear-227': { watchDiameterDp: 227, isWatchTextLarge: false },
  'wear-192-large': { watchDiameterDp: 192, isWatchTextLarge: true },
  'wear-192': { watchDiameterDp: 192, isWatchTextLarge: false },
};
const NOTICE_DURATION_MS = 5000;
const HUNT = {
  id: 'b0000000-0000-4000-8000-000000000001',
  siteName: 'Long Meadow, by the old mill',
  status: 'recording',
  startedAtMs: 0,
  elapsedMs: 6_128_000,
  flagCount: 3,
  findCount: 7,
  trashCount: 11,
  nextFlagNumber: 3,
};
const REMINDER_TITLES = {
  trailNotRecording: 'not recording',
  stillPaused: 'Still paused?',
  leftField: 'left the field',
  longStop: 'moved',
  permissionExpired: 'expired',
  permissionNotStarted: 'not started',
  permissionUnanswered: 'not answered',
};

const test = baseTest.extend<{
  captureFace(name: string, expectedText: string): Promise<void>;
  publishState(changes: object, isItemKept?: boolean): Promise<void>;
}>({
  captureFace: ({ preview, watch: { display } }, provide) =>
    provide(async (name, expectedText) => {
      await display.getByText(expectedText).first().waitFor();
      for (const [directoryName, settings] of Object.entries(DISPLAYS)) {
        await preview.updateWatch(settings);
        await display.screenshot({
          path: path.join(OUTPUT_DIRECTORY, directoryName, `${name}.png`),
        });
      }
    }),

  /** Stands for the phone app: it acknowledges the whole outbox, and publishes `changes`. */
  publishState: async ({ page, preview, watch }, provide) => {
    await watch.startWithoutHunt();
    await preview.killApp();
    await provide((changes, isItemKept) =>
      page.evaluate(
        (update) => {
          const { host, watch: device } = window.furrowPreview;
          const { huntState, entries } = device.getServices().store.getState().outbox;
          const publishedAtMs = Math.max(host.clock.getNowMs(), huntState?.publishedAtMs ?? 0);
          const message = {
            huntState: { ...huntState, publishedAtMs, ...update.changes },
            acknowledgements: entries.map(({ message: { id } }) => ({
              id,
              findNumber: null,
              isItemKept: update.isItemKept,
            })),
          };
          return host.watchLink.phoneEnd.publishState(JSON.stringify(message));
        },
        { changes, isItemKept },
      ),
    );
  },
});

test.use({ viewport: DESKTOP_VIEWPORT, deviceScaleFactor: 2 });

test('wear: hunt', async ({ page, preview, watch, captureFace, publishState }) => {
  await captureFace('start', 'GPS ready');
  await watch.tapDisplay(1);
  await captureFace('no-hunt', 'No hunt running');
  await preview.advanceClock(NOTICE_DURATION_MS);
  await publishState({ protocolVersion: 1 });
  await captureFace('phone-outdated', 'Update phone app');
  await publishState({ protocolVersion: 2, hunt: HUNT, nextFindNumber: 214 });
  await captureFace('ready', 'Long Meadow');
  await preview.updateWatch({ isWristRaised: false });
  await captureFace('dimmed', '7 finds');
  await preview.updateWatch({ isWristRaised: true, watchLinkStatus: 'outOfRange' });

  await watch.turnCrown(2);
  await preview.advanceClock(930);
  await captureFace('dial', 'Turn back');
  await preview.advanceClock(600);
  await captureFace('find-saved', 'No. 214');
  await preview.advanceClock(NOTICE_DURATION_MS);
  await captureFace('recording-here', 'Last find');

  await watch.showControls();
  await captureFace('controls', 'Trash');
  await watch.tapButton('Rain lock');
  await captureFace('rain-lock', 'Turn the crown');
  await watch.holdButton('Turn off rain lock');
  await watch.showControls();
  await watch.tapButton('Pause');
  await captureFace('paused', 'Paused');
  await watch.showControls();
  await watch.turnCrown(3);
  await captureFace('controls-end', 'Gloves');
  // At the end of the page, resizing the display would scroll it, which cancels a hold.
  await page.evaluate(() => window.furrowPreview.watch.hardware.turnCrown(-0.3));
  await page.addStyleTag({ content: '* { overflow-anchor: none }' });
  await watch.startHold('Hold to end');
  await preview.advanceClock(840);
  await captureFace('hold-to-end', 'Keep holding');
  await preview.advanceClock(400);
  await page.mouse.up();
  await captureFace('hunt-ended', 'Hunt ended');
});

test('wear: flags', async ({ preview, watch, captureFace, publishState }) => {
  await publishState({ hunt: HUNT, nextFindNumber: 215 });
  await watch.showControls();
  await watch.tapButton('Flags');
  await captureFace('flags-empty', 'No flags');
  await watch.showControls();
  await watch.tapButton('Flag');
  await captureFace('flag-saved', 'Flag 3');
  await watch.tapDisplay(2);
  await captureFace('find-on-flag', 'Close flag 3');
  await watch.tapDisplay(1);
  await watch.tapDisplay(1);
  await watch.showControls();
  await watch.tapButton('Flags');
  await captureFace('flag-arrival', 'Within');
  await watch.tapButton('Nothing');
  await captureFace('flag-closed', 'closed');
  await watch.tapButton('Undo');
  await captureFace('flag-reopened', 'reopened');
  await preview.walkMeters(14);
  await watch.showControls();
  await watch.tapButton('Flags');
  await captureFace('flag-arrow', '2 more');
  await preview.updateWatch({ watchHeadingDeg: null });
  await preview.restartWatch();
  await watch.showControls();
  await watch.tapButton('Flags');
  await captureFace('flag-no-direction', 'Walk');
  await preview.updateWatch({ watchGps: 'noSignal' });
  await preview.advanceClock(20_000);
  await captureFace('flag-no-gps', 'Finding GPS');
});

test('wear: items', async ({ preview, watch, captureFace, publishState }) => {
  await publishState({ hunt: HUNT });
  await watch.showControls();
  await watch.tapButton('Recent');
  await captureFace('recent-empty', 'Nothing yet');
  const atMs = new Date().setUTCHours(9, 30);
  const recentItems = [
    { type: 'find', numberLabel: '214', hasPosition: true },
    { type: 'trash', numberLabel: null, hasPosition: false },
    { type: 'flag', numberLabel: '2', hasPosition: true },
  ].map((item) => ({ ...item, id: crypto.randomUUID(), huntId: HUNT.id, atMs }));
  await publishState({ recentItems });
  await captureFace('recent', 'No. 214');
  await watch.tapButton(/No\. 214/);
  await captureFace('remove-question', 'Remove No. 214?');
  await watch.tapButton('Remove');
  await captureFace('removing', 'Removing find');
  await publishState({ nextFindNumber: null }, true);
  await captureFace('kept', 'Find kept');

  await watch.turnCrown(3);
  await preview.advanceClock(1500);
  await captureFace('trash-saved', 'Undo');
  await watch.tapButton('Undo');
  await captureFace('removed', 'Trash removed');
  await preview.updateWatch({ watchGps: 'noSignal', watchLinkStatus: 'outOfRange' });
  await preview.advanceClock(20_000);
  await captureFace('no-gps', 'No GPS');
  await preview.updateWatch({ isWatchStorageFull: true });
  await watch.tapDisplay(2);
  await captureFace('save-failed', 'Find not saved');
  await preview.updateWatch({ isWatchStorageFull: false });
  await watch.tapButton('Try again');
  await captureFace('find-without-position', 'No position');
  await preview.updateWatch({ watchGps: 'denied' });
  await captureFace('location-denied', 'Location off');
});

test('wear: reminders', async ({ preview, watch, captureFace, publishState }) => {
  for (const [type, title] of Object.entries(REMINDER_TITLES)) {
    await publishState({
      hunt: { ...HUNT, status: type === 'stillPaused' ? 'paused' : 'recording' },
      reminders: [{ id: type, type, suggestedEndAtMs: null }],
    });
    await captureFace(`reminder-${type}`, title);
  }
  await publishState({ reminders: [] });
  await preview.updateWatch({ watchBatteryPercent: 15 });
  await captureFace('reminder-lowBattery', 'Battery low');
  await watch.showControls();
  await watch.tapButton('Rain lock');
  await captureFace('reminder-under-rain-lock', 'Hold to unlock');
  await publishState({ hunt: null });
  await captureFace('rain-lock-without-hunt', 'Rain lock');
});
