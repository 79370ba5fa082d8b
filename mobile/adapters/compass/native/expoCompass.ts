import {
  watchHeadingAsync,
  type LocationHeadingObject,
  type LocationSubscription,
} from 'expo-location';

import type { Compass } from '../compass';

/** An error above 50° on iOS, and `SENSOR_STATUS_UNRELIABLE` on Android. */
const UNRELIABLE_ACCURACY = 0;
/** The `trueHeading` of a phone that does not know the magnetic declination. */
const UNKNOWN_HEADING = -1;
const RESTART_DELAY_MS = 3000;

/** Android adds the declination without wrapping, so other negative headings are valid. */
function parseHeading({ accuracy, magHeading, trueHeading }: LocationHeadingObject): number | null {
  if (accuracy <= UNRELIABLE_ACCURACY) return null;
  return ((trueHeading === UNKNOWN_HEADING ? magHeading : trueHeading) + 360) % 360;
}

export const expoCompass: Compass = {
  async watchHeading(listener) {
    let subscription: Promise<LocationSubscription | null> = startUpdates();
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function startUpdates(): Promise<LocationSubscription> {
      return watchHeadingAsync((heading) => listener(parseHeading(heading)), handleError);
    }

    function stopUpdates(): void {
      clearTimeout(timeoutId);
      void subscription.then((current) => current?.remove());
    }

    /** iOS ends the stream after an error, such as strong magnetic interference. */
    function handleError(): void {
      listener(null);
      stopUpdates();
      timeoutId = setTimeout(() => {
        // It rejects only without the location permission, and then no heading can follow.
        subscription = startUpdates().catch(() => null);
      }, RESTART_DELAY_MS);
    }

    await subscription;
    return stopUpdates;
  },
};
