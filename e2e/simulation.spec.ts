import { replayFixes } from '@furrow/dev/replay/headlessHunt';
import { parseGpx } from '@furrow/dev/simulation/parseGpx';

import { expect, test } from './support/fixtures';

const TRACK_POINTS = Array.from({ length: 300 }, (_, index) => {
  const time = new Date(Date.UTC(2020, 0, 1, 10, 0, index)).toISOString();
  return `<trkpt lat="${52 + index / 200_000}" lon="-1"><time>${time}</time></trkpt>`;
});
const GPX_TEXT = `<gpx><trk><trkseg>${TRACK_POINTS.join('')}</trkseg></trk></gpx>`;

test('records the distance that the walker covers on both sides of a relaunch', async ({
  preview,
}) => {
  await preview.startAs('new', { route: '/more' });
  const account = await preview.getAccount();
  await account.evaluate(({ recordingService }) => recordingService.startHunt());

  await preview.walkMeters(25);
  await preview.relaunchApp('/more');
  await preview.walkMeters(25);

  const reopenedAccount = await preview.getAccount();
  const hunt = await reopenedAccount.evaluate(({ recordingService }) => recordingService.endHunt());
  expect(hunt.distanceM).toBeCloseTo(50, -1);
});

test('replays a GPX file to the figures of the command line', async ({ preview }) => {
  const { segmentCount, ...expectedFigures } = await replayFixes(await parseGpx(GPX_TEXT));
  await preview.startAs('new', { route: '/more' });
  const account = await preview.getAccount();

  await preview.loadReplay('walk.gpx', GPX_TEXT);
  await account.evaluate(({ recordingService }) => recordingService.startHunt());
  await preview.skipToReplayEnd();

  const hunt = await account.evaluate(({ recordingService }) => recordingService.endHunt());
  expect(hunt).toMatchObject(expectedFigures);
});
