import { RADII } from '@furrow/theme';
import { extendTailwindMerge } from 'tailwind-merge';

/** Joins class names, skipping falsy ones. Of two conflicting utilities, the last one is kept. */
export const mergeClasses = extendTailwindMerge({
  override: { classGroups: { 'font-weight': [] } },
  extend: { theme: { borderRadius: Object.keys(RADII) } },
});
