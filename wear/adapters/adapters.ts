import type { KeyValueStore } from '@furrow/core';

import type { WearClock } from './clock/clock';
import type { WearDevice } from './device/device';
import type { Display } from './display/display';
import type { WearLocationProvider } from './location/locationProvider';
import type { PhoneLink } from './phoneLink/phoneLink';
import type { Vibrator } from './vibrator/vibrator';

export interface WearAdapters {
  clock: WearClock;
  device: WearDevice;
  display: Display;
  keyValueStore: Pick<KeyValueStore, 'getItem' | 'setItem'>;
  locationProvider: WearLocationProvider;
  phoneLink: PhoneLink;
  vibrator: Vibrator;
}
