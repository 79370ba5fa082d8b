import { isTrash, sortByTime, type Find, type FindCategory, type Flag } from '@furrow/core';

/** Something logged at one position and time. */
export type HuntEvent = Find | Flag;

export function isFind(event: HuntEvent): event is Find {
  return 'category' in event;
}

export function getEventGlyph(event: HuntEvent): FindCategory | 'flag' {
  return isFind(event) ? event.category : 'flag';
}

/** Oldest first. */
export function sortEventsByTime(events: readonly HuntEvent[]): HuntEvent[] {
  return sortByTime(events, (event) => event.createdAt);
}

export function excludeTrash(events: readonly HuntEvent[]): HuntEvent[] {
  return events.filter((event) => !(isFind(event) && isTrash(event)));
}
