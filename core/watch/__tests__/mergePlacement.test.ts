import { describe, expect, test } from 'vitest';

import { decideTrackPlacement } from '../mergeDecision';
import {
  ACTIVE_HUNT_ID,
  buildItem,
  buildRecord,
  decideMerge,
  ENDED_HUNT_ID,
  ITEM_ID,
  parseTime,
} from './mergeFixtures';

describe('hunt', () => {
  test('attaches an item to its own ended hunt while another is active', () => {
    expect(decideMerge(buildItem())).toEqual({
      action: 'insert',
      item: buildItem(),
      huntId: ENDED_HUNT_ID,
      position: { lat: 52.1, lon: 0.9, accuracyM: 4 },
    });
  });

  test("leaves the item's own hunt when no span holds its time", () => {
    expect(decideMerge(buildItem({ at: parseTime('11:00:00') })).huntId).toBeNull();
  });

  test('moves an item with a stale huntId to the hunt that was running', () => {
    expect(decideMerge(buildItem({ at: parseTime('12:30:00') })).huntId).toBe(ACTIVE_HUNT_ID);
  });

  test('moves an item to a hunt that started minutes after its own ended', () => {
    const item = buildItem({ at: parseTime('10:03:00') });

    expect(decideMerge(item, { activeStartTime: '10:01:00' }).huntId).toBe(ACTIVE_HUNT_ID);
  });

  test.each(['08:55:00', '09:30:00', '10:05:00'])(
    'selects the hunt by time for an item at %s without a huntId',
    (time) => {
      expect(decideMerge(buildItem({ huntId: null, at: parseTime(time) })).huntId).toBe(
        ENDED_HUNT_ID,
      );
    },
  );

  test('selects the nearer of two hunts within the tolerance', () => {
    const item = buildItem({ huntId: null, at: parseTime('10:03:00') });

    expect(decideMerge(item, { activeStartTime: '10:04:00' }).huntId).toBe(ACTIVE_HUNT_ID);
  });

  test('falls back to the active hunt for an item with only the required fields', () => {
    const item = { id: ITEM_ID, type: 'flag', lat: 52.1, lon: 0.9, at: parseTime('11:00:00') };

    expect(decideMerge(item)).toMatchObject({ action: 'insert', huntId: ACTIVE_HUNT_ID });
  });

  test('gives an item no hunt when no hunt fits', () => {
    const item = buildItem({ huntId: null, at: parseTime('10:05:01') });

    expect(decideMerge(item)).toMatchObject({
      action: 'insert',
      huntId: null,
      position: { lat: 52.1, lon: 0.9 },
    });
  });

  test('gives an item no hunt when its hunt was deleted, even if another span holds it', () => {
    const huntId = 'b0000000-0000-4000-8000-000000000003';
    const records = [buildRecord('hunt', huntId, null)];

    expect(decideMerge(buildItem({ huntId }), { records })).toMatchObject({
      action: 'insert',
      huntId: null,
    });
  });
});

describe('position', () => {
  const decision = { item: buildItem({ lat: null, lon: null }), huntId: ENDED_HUNT_ID };

  function buildPoint(time, lat) {
    return { lat, lon: 1, accuracyM: 5, recordedAtMs: parseTime(time) };
  }

  test.each([
    ['missing', { lat: null, lon: null, accuracyM: null }],
    ['0,0', { lat: 0, lon: 0 }],
    ['0,0 without an accuracy', { lat: 0, lon: 0, accuracyM: undefined }],
    ['coarser than 25 m', { accuracyM: 26 }],
    ['invalid', { accuracyM: -1 }],
  ])("reads the phone's track when the watch's fix is %s", (_description, overrides) => {
    expect(decideMerge(buildItem(overrides))).toMatchObject({
      action: 'readTrack',
      huntId: ENDED_HUNT_ID,
    });
  });

  test.each([
    ['readTrack', '09:30:10'],
    ['insert', '09:30:11'],
  ])('decides %s for a version 1 item of 09:30:00 that arrives at %s', (action, time) => {
    const item = buildItem({ lat: null, lon: null, isPhoneInRange: undefined });

    expect(decideMerge(item, { time }).action).toBe(action);
  });

  test('uses the track point nearest in time, with the walk since then in its accuracy', () => {
    const points = [
      buildPoint('09:29:50', 51),
      buildPoint('09:30:02', 52),
      buildPoint('09:30:20', 53),
    ];

    expect(decideTrackPlacement(decision, points).position).toEqual({
      lat: 52,
      lon: 1,
      accuracyM: 8,
    });
  });

  test('uses a track point 30 s from the gesture', () => {
    expect(decideTrackPlacement(decision, [buildPoint('09:29:30', 51)]).position.lat).toBe(51);
  });

  test('keeps the item for manual placement when no point is within 30 s', () => {
    const points = [buildPoint('09:29:29', 51), buildPoint('09:30:31', 52)];

    expect(decideTrackPlacement(decision, points)).toMatchObject({
      action: 'insert',
      huntId: ENDED_HUNT_ID,
      position: null,
    });
  });
});
