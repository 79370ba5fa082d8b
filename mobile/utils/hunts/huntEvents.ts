import { isTrash, sortByTime, type Find, type FindCategory, type Flag } from '@furrow/core';

/** Something logged at one position and time. */
export type HuntEvent = Find | Flag;

export function isFind(event: HuntEvent): event is Find {
  return 'category' in event;
}

export function getEventGlyph(event: HuntEvent): FindCategory | 'flag' {
  return isFind(event) ? event.category : 'flag';
}

/** Oldest first. Finds from one hole share a time, so they follow their `findNumber`. */
export function sortEventsByTime(events: readonly HuntEvent[]): HuntEvent[] {
  const getRank = (event: HuntEvent): number => (isFind(event) ? (event.findNumber ?? 0) : 0);
  const eventsByNumber = [...events].sort((first, second) => getRank(first) - getRank(second));
  return sortByTime(eventsByNumber, (event) => event.createdAt);
}

export function excludeTrash(events: readonly HuntEvent[]): HuntEvent[] {
  return events.filter((event) => !(isFind(event) && isTrash(event)));
}
