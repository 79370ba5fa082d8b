/** Reanimated skips a spring when the system's reduce-motion setting is on. */
export const SPRINGS = {
  slide: { damping: 22, stiffness: 260, mass: 0.7 },
  stretch: { damping: 14, stiffness: 180, mass: 1 },
} as const;
