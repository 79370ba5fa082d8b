import { randomUUID } from 'expo-crypto';

import { WearSession } from '../../../modules/wear-session';
import type { WearDevice } from '../device';

export const nativeDevice: WearDevice = {
  createUuid: randomUUID,
  exitApp: () => WearSession.exitApp(),
};
