import { z } from 'zod';

import type { ServiceAdapters } from '../../adapters/adapters';
import { createStoredValue } from './storedValue';

/** Returns this installation's random id, and creates it on first launch. */
export async function loadDeviceId({ keyValueStore, device }: ServiceAdapters): Promise<string> {
  const storedDeviceId = createStoredValue(keyValueStore, 'deviceId', z.uuid());
  const existingDeviceId = await storedDeviceId.readValue();
  if (existingDeviceId) return existingDeviceId;

  const deviceId = device.createUuid();
  await storedDeviceId.writeValue(deviceId);
  return deviceId;
}
