import type { Flag, FlagOutcome } from '@furrow/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { useCloseFlag } from '../../hooks/flags/useCloseFlag';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useToast } from '../../hooks/useToast';
import { FlagOutcomeButtons } from './FlagOutcomeButtons';

/** The live map's large buttons while the user stands at the flag that they went to. */
export function ArrivalActions({ flag }: { flag: Flag }): ReactElement {
  const router = useRouter();
  const { showToast } = useToast();
  const closeFlag = useCloseFlag();
  const [selectOutcome] = useAsyncAction('closeFlag', async (outcome: FlagOutcome) => {
    if (outcome === 'find') router.navigate(`/log-find?flagId=${flag.id}`);
    else showToast(await closeFlag(flag, outcome));
  });

  return <FlagOutcomeButtons placement="map" onSelect={selectOutcome} />;
}
