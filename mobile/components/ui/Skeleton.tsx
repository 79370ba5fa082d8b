import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from './mergeClasses';

/** A static block. `className` gives it the size and radius of the content that is loading. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View aria-hidden className={mergeClasses('rounded-lg bg-divider', className)} />;
}
