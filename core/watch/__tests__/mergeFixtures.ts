import { findSpanAt } from '../../hunts/huntSpan';
import { decideWatchItem } from '../mergeDecision';

export const USER_ID = 'a0000000-0000-4000-8000-000000000001';
export const ENDED_HUNT_ID = 'b0000000-0000-4000-8000-000000000001';
export const ACTIVE_HUNT_ID = 'b0000000-0000-4000-8000-000000000002';
export const ITEM_ID = 'c0000000-0000-4000-8000-000000000001';

export function parseTime(time) {
  return Date.parse(`2027-01-08T${time}Z`);
}

export function buildItem(overrides = {}) {
  return {
    id: ITEM_ID,
    type: 'find',
    lat: 52.1,
    lon: 0.9,
    at: parseTime('09:30:00'),
    userId: USER_ID,
    huntId: ENDED_HUNT_ID,
    accuracyM: 4,
    isPhoneInRange: true,
    ...overrides,
  };
}

export function buildRecord(entity, id, payload) {
  return { entity, id, payload, deletedAt: payload ? null : '2027-01-08T13:00:00Z' };
}

/** The account has a hunt from 09:00 to 10:00 and an active one since `activeStartTime`. */
export function buildContext({
  records = [],
  activeStartTime = '12:00:00',
  time = '13:00:00',
} = {}) {
  const hunts = [
    { id: ENDED_HUNT_ID, startedAt: '2027-01-08T09:00:00Z', endedAt: '2027-01-08T10:00:00Z' },
    { id: ACTIVE_HUNT_ID, startedAt: `2027-01-08T${activeStartTime}Z`, endedAt: null },
  ];
  const spans = hunts.map(({ id, startedAt, endedAt }) => ({
    id,
    startMs: Date.parse(startedAt),
    endMs: endedAt ? Date.parse(endedAt) : Infinity,
  }));
  return {
    nowMs: parseTime(time),
    activeHuntId: ACTIVE_HUNT_ID,
    resolveHunt: (huntId) => hunts.find(({ id }) => id === huntId) ?? null,
    findHuntAt: (atMs) => findSpanAt(spans, atMs) ?? null,
    getRecord: (entity, id) =>
      records.find((record) => record.entity === entity && record.id === id),
  };
}

export function decideMerge(item, options = {}) {
  return decideWatchItem(item, buildContext(options));
}
