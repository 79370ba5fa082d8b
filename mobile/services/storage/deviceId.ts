import type { ServiceAdapters } from '../../adapters/adapters';
import { createDeviceState } from './storedState';

/** Returns this installation's random id, and creates it on first launch. */
export async function loadDeviceId({ keyValueStore, device }: ServiceAdapters): Promise<string> {
  const storedDeviceId = createDeviceState(keyValueStore, 'deviceId');
  const existingDeviceId = await storedDeviceId.loadState();
  if (existingDeviceId) return existingDeviceId;

  const deviceId = device.createUuid();
  await storedDeviceId.writeState(deviceId);
  return deviceId;
}
