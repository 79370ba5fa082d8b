import type { KeyValueStore } from '@furrow/core';
import { z } from 'zod';

import { createStoredValue } from './storedValue';

const FORMAT_VERSION = 1;

/** Records the format version on first launch, and refuses data that a later release wrote. */
export async function checkFormatVersion(keyValueStore: KeyValueStore): Promise<void> {
  const storedVersion = createStoredValue(keyValueStore, 'formatVersion', z.int());
  const formatVersion = await storedVersion.readValue();
  if (formatVersion === null) {
    await storedVersion.writeValue(FORMAT_VERSION);
  } else if (formatVersion !== FORMAT_VERSION) {
    throw new Error(
      `Cannot open storage: formatVersion is ${formatVersion}, expected ${FORMAT_VERSION}`,
    );
  }
}
