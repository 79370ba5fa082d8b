import { offsetPosition } from '@furrow/core';

import { deliverFixes } from '../../dev/replay/headlessHunt';
import { createTestApp } from './createTestApp';

export const FIELD_ORIGIN = { lat: 51.972, lon: -1.3925 };

/** A fix at the current time, `eastM` and `northM` from `FIELD_ORIGIN`. */
export function buildFix({ adapters }, { eastM = 0, northM = 0, ...overrides } = {}) {
  return {
    ...offsetPosition(FIELD_ORIGIN, { eastM, northM }),
    accuracyM: 4,
    recordedAtMs: adapters.clock.getNowMs(),
    ...overrides,
  };
}

export function deliverFix(app, options = {}) {
  return deliverFixes(app.adapters, [buildFix(app, options)]);
}

/** One noiseless fix per second of a walk due north, starting at the current time. */
export function buildWalkFixes(app, { distanceM, eastM = 0, northM = 0, speedMps = 1 }) {
  const startMs = app.adapters.clock.getNowMs();
  return Array.from({ length: Math.round(distanceM / speedMps) + 1 }, (_, index) =>
    buildFix(app, {
      eastM,
      northM: northM + index * speedMps,
      recordedAtMs: startMs + index * 1000,
    }),
  );
}

export function walkNorth(app, options) {
  return deliverFixes(app.adapters, buildWalkFixes(app, options));
}

/** A test app with a hunt that has just started. */
export async function createRecordingApp() {
  const app = await createTestApp();
  const { recordingService } = app.account;
  return { ...app, recordingService, hunt: await recordingService.startHunt() };
}

/** Advances the clock to the last of `fixes` and delivers them together. */
export function deliverBatch({ adapters }, fixes) {
  adapters.clock.advanceBy(fixes.at(-1).recordedAtMs - adapters.clock.getNowMs());
  return adapters.locationProvider.deliverFixes(fixes);
}

export function getShownTitles({ adapters }) {
  return adapters.notifier.store.getState().shownNotifications.map(({ title }) => title);
}
