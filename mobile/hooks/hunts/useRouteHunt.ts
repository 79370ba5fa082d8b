import type { Hunt } from '@furrow/core';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useRecord } from '../useRecords';

/** The hunt of the route's `id`. An unfocused screen gets `lastHunt`, even after its deletion. */
export function useRouteHunt(): Hunt | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isFocused = useIsFocused();
  const hunt = useRecord('hunt', id);
  const [lastHunt, setLastHunt] = useState(hunt);
  if (hunt && hunt !== lastHunt) setLastHunt(hunt);
  return isFocused ? hunt : lastHunt;
}
