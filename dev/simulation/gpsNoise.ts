import type { LocalPoint } from '@furrow/core';

import type { RandomSource } from './randomSource';

/** Receivers low-pass filter their output, so the error drifts instead of jittering. */
const RECEIVER_FILTER_SECONDS = 5;

export interface GpsNoise {
  /** The root mean square of the horizontal error. */
  rmsM: number;
  correlationSeconds: number;
}

export const GPS_NOISE = {
  none: { rmsM: 0, correlationSeconds: 1 },
  low: { rmsM: 2, correlationSeconds: 180 },
  typical: { rmsM: 3, correlationSeconds: 90 },
  high: { rmsM: 5, correlationSeconds: 60 },
} as const satisfies Record<string, GpsNoise>;

/** Returns a function that advances a Gauss-Markov process by one second and gives its error. */
export function createGpsErrorSource(noise: GpsNoise, random: RandomSource): () => LocalPoint {
  const getEastErrorM = createAxisErrorSource(noise, random);
  const getNorthErrorM = createAxisErrorSource(noise, random);
  return () => ({ eastM: getEastErrorM(), northM: getNorthErrorM() });
}

function createAxisErrorSource(noise: GpsNoise, random: RandomSource): () => number {
  const deviationM = noise.rmsM / Math.SQRT2;
  const correlation = Math.exp(-1 / noise.correlationSeconds);
  const stepDeviationM = deviationM * Math.sqrt(1 - correlation ** 2);
  let rawErrorM = deviationM * random.getGaussian();
  let filteredErrorM = rawErrorM;

  return () => {
    rawErrorM = correlation * rawErrorM + stepDeviationM * random.getGaussian();
    filteredErrorM += (rawErrorM - filteredErrorM) / RECEIVER_FILTER_SECONDS;
    return filteredErrorM;
  };
}
