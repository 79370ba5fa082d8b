/** Pixels per point in the map's sprite files. */
export const SPRITE_PIXEL_RATIO = 3;

/** In points. `dev/scripts/renderMapSprites.ts` draws the sprites, and the map lays them out. */
export const SPRITE_METRICS = {
  markerHeight: 32,
  digitWidth: 10,
  /** The width of a flag's pill without its digits. */
  flagBaseWidth: 40,
  /** From the center of a flag's pill to the center of its digits. */
  flagNumberOffsetX: 8,
  maxFlagDigitCount: 3,
} as const;
