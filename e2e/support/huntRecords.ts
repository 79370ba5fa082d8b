import type { Find, Payload } from '@furrow/core';

import type { PreviewDriver } from './previewDriver';

type HuntStep =
  | { walkM: number }
  | { digMinutes: number }
  | { pauseMinutes: number }
  | { find: Partial<Find> }
  | { flagNote: string };

export const TWO_FINDS_AND_A_FLAG: HuntStep[] = [
  { walkM: 20 },
  { find: { title: 'Hammered penny', depthCm: 18, estAge: 'c. 1280' } },
  { walkM: 20 },
  { flagNote: 'Deep iron signal' },
  { walkM: 20 },
  { find: { title: 'Spectacle buckle', category: 'relic' } },
];

export const STACKED_MARKERS: HuntStep[] = [
  { walkM: 30 },
  { find: { title: 'Denarius' } },
  { find: { title: 'Livery button', category: 'button' } },
  { find: { title: 'Posy ring', category: 'jewelry' } },
  { flagNote: 'More below' },
];

export async function getHunts(preview: PreviewDriver) {
  const account = await preview.getAccount();
  return account.evaluate(({ stores }) => stores.hunt.getState().getAll());
}

async function logMarker(preview: PreviewDriver, huntId: string, step: HuntStep) {
  const account = await preview.getAccount();
  await account.evaluate(
    async ({ adapters, findNumberCounter, findService, flagService, recordingService }, input) => {
      const fix = recordingService.store.getState().trailChunks.at(-1)?.segments.at(-1)?.at(-1);
      if (!fix) throw new Error('Cannot log a marker: the trail is empty');
      if ('flagNote' in input.step) {
        const flag = await flagService.createFlag(input.huntId, fix);
        await flagService.updateFlagNote(flag.id, input.step.flagNote);
      }
      if ('find' in input.step) {
        await findService.createFind({
          ...fix,
          id: adapters.device.createUuid(),
          huntId: input.huntId,
          findNumber: await findNumberCounter.reserveFindNumber(),
          createdAt: new Date(adapters.clock.getNowMs()).toISOString(),
          source: 'phone',
          needsCompletion: false,
          category: 'coin',
          photoKeys: [],
          title: '',
          notes: '',
          estAge: null,
          depthCm: null,
          weightKg: null,
          ...input.step.find,
        });
      }
    },
    { huntId, step },
  );
}

/** Starts a hunt at Long Meadow and runs `steps` through the services. Resolves to its id. */
export async function startRecordedHunt(preview: PreviewDriver, steps: HuntStep[]) {
  const account = await preview.getAccount();
  const { id: huntId } = await account.evaluate(({ recordingService }) =>
    recordingService.startHunt({ siteName: 'Long Meadow' }),
  );
  for (const step of steps) {
    if ('walkM' in step) await preview.walkMeters(step.walkM);
    else if ('digMinutes' in step) await preview.digMinutes(step.digMinutes);
    else if ('pauseMinutes' in step) {
      await account.evaluate(({ recordingService }) => recordingService.pauseHunt());
      await preview.digMinutes(step.pauseMinutes);
      await account.evaluate(({ recordingService }) => recordingService.resumeHunt());
    } else await logMarker(preview, huntId, step);
  }
  return huntId;
}

export async function recordFinishedHunt(preview: PreviewDriver, steps: HuntStep[]) {
  const huntId = await startRecordedHunt(preview, steps);
  const account = await preview.getAccount();
  await account.evaluate(({ recordingService }) => recordingService.endHunt());
  return huntId;
}

/** Inserts a copy of a hunt as a pull from another phone does: without its track file. */
export async function insertRemoteHunt(
  preview: PreviewDriver,
  sourceHuntId: string,
  changes: Partial<Payload<'hunt'>> = {},
) {
  const account = await preview.getAccount();
  const hunt = await account.evaluate(
    ({ adapters, repository }, input) =>
      repository.insertRecord('hunt', adapters.device.createUuid(), {
        ...repository.getRecord('hunt', input.sourceHuntId),
        recordingDeviceId: adapters.device.createUuid(),
        trackKey: `track-${adapters.device.createUuid()}.csv`,
        ...input.changes,
      }),
    { sourceHuntId, changes },
  );
  return hunt.id;
}
