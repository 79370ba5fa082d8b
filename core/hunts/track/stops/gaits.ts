const HEADING_COUNT = 6;
/** The mean time until the user changes the style of search, after which any gait can follow. */
const STYLE_CHANGE_SECONDS = 7200;

type GaitName = 'longStop' | 'longWalk' | 'shortStop' | 'shortWalk' | 'slowWalk' | 'fastWalk';

interface GaitDefinition {
  name: GaitName;
  /** The mean speed along one of `HEADING_COUNT` headings. It is 0 where no heading is modeled. */
  speedMps: number;
  /** The standard deviation of the velocity on each axis. It is 0 for a stop. */
  deviationMps: number;
  /** The probability at the start of a track, and after a change of style. */
  prior: number;
}

/**
 * Long stops alternate with long walks, as in a field, and short stops with short walks, as in a
 * park. So where drift could hide a walk, the surrounding stops show how likely one is.
 */
const DEFINITIONS: readonly GaitDefinition[] = [
  { name: 'longStop', speedMps: 0, deviationMps: 0, prior: 0.3 },
  { name: 'longWalk', speedMps: 0.43, deviationMps: 0.1, prior: 0.3 },
  { name: 'shortStop', speedMps: 0, deviationMps: 0, prior: 0.15 },
  { name: 'shortWalk', speedMps: 0.43, deviationMps: 0.1, prior: 0.15 },
  { name: 'slowWalk', speedMps: 0, deviationMps: 0.18, prior: 0.02 },
  { name: 'fastWalk', speedMps: 0, deviationMps: 0.8, prior: 0.08 },
];

/** The mean time until each gait that can follow. A gait that follows itself changes heading. */
const TRANSITION_SECONDS: Record<GaitName, Partial<Record<GaitName, number>>> = {
  longStop: { longWalk: 360 },
  longWalk: { longStop: 60, longWalk: 180 },
  shortStop: { shortWalk: 30 },
  shortWalk: { shortStop: 25, shortWalk: 180 },
  slowWalk: { longStop: 900 },
  fastWalk: { longStop: 120, shortStop: 120 },
};

export interface Velocity {
  eastMps: number;
  northMps: number;
}

/** Each of a gait's `velocities` is one state of the hidden Markov model. */
export interface Gait extends GaitDefinition {
  velocities: readonly Velocity[];
  /** The transitions per second to each of `GAITS`, whose `velocities` are equally likely. */
  transitionRates: readonly number[];
  exitRate: number;
}

export const GAITS: readonly Gait[] = DEFINITIONS.map((definition) => {
  const transitionRates = DEFINITIONS.map((to) => getTransitionRate(definition, to));
  const exitRate = transitionRates.reduce((totalRate, rate) => totalRate + rate);
  return { ...definition, velocities: listVelocities(definition), transitionRates, exitRate };
});

function getTransitionRate(from: GaitDefinition, to: GaitDefinition): number {
  const meanSeconds = TRANSITION_SECONDS[from.name][to.name] ?? Infinity;
  return 1 / meanSeconds + to.prior / STYLE_CHANGE_SECONDS;
}

function listVelocities({ speedMps }: GaitDefinition): Velocity[] {
  return Array.from({ length: speedMps > 0 ? HEADING_COUNT : 1 }, (_, headingIndex) => {
    const headingRad = (2 * Math.PI * headingIndex) / HEADING_COUNT;
    return { eastMps: speedMps * Math.sin(headingRad), northMps: speedMps * Math.cos(headingRad) };
  });
}
