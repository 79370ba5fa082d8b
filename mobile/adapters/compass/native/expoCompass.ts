import { watchHeadingAsync, type LocationHeadingObject } from 'expo-location';

import type { Compass } from '../compass';

/** An error above 50° on iOS, and `SENSOR_STATUS_UNRELIABLE` on Android. */
const UNRELIABLE_ACCURACY = 0;
/** The `trueHeading` of a phone that does not know the magnetic declination. */
const UNKNOWN_HEADING = -1;

/** Android adds the declination without wrapping, so other negative headings are valid. */
function parseHeading({ accuracy, magHeading, trueHeading }: LocationHeadingObject): number | null {
  if (accuracy <= UNRELIABLE_ACCURACY) return null;
  return ((trueHeading === UNKNOWN_HEADING ? magHeading : trueHeading) + 360) % 360;
}

export const expoCompass: Compass = {
  async watchHeading(listener) {
    const subscription = await watchHeadingAsync(
      (heading) => listener(parseHeading(heading)),
      // iOS ends the stream after an error, such as strong magnetic interference.
      () => listener(null),
    );
    return () => subscription.remove();
  },
};
