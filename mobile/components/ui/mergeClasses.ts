import { extendTailwindMerge } from 'tailwind-merge';

import { RADII } from '../../constants/theme';

/** Joins class names, skipping falsy ones. Of two conflicting utilities, the last one is kept. */
export const mergeClasses = extendTailwindMerge({
  override: { classGroups: { 'font-weight': [] } },
  extend: { theme: { borderRadius: Object.keys(RADII) } },
});
