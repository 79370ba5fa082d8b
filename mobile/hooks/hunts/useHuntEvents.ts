import { useMemo } from 'react';

import { sortEventsByTime, type HuntEvent } from '../../utils/hunts/huntEvents';
import { useHuntRecords } from '../useRecords';

/** The hunt's finds and flags, oldest first. */
export function useHuntEvents(huntId: string): HuntEvent[] {
  const finds = useHuntRecords('find', huntId);
  const flags = useHuntRecords('flag', huntId);
  return useMemo(() => sortEventsByTime([...finds, ...flags]), [finds, flags]);
}
