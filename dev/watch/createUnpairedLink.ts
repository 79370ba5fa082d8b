import type { WatchLink } from '@furrow/core';

import { FakeLink } from './FakeLink';

/** The link of a phone that has no watch. */
export function createUnpairedLink(): WatchLink {
  const link = new FakeLink();
  link.setStatus('notPaired');
  return link.phoneEnd;
}
