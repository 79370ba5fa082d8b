import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { mergeClasses } from './mergeClasses';

/** A panel over the map or a list. It has no blur, which its 91% tint would hide anyway. */
export function GlassSurface({ className, ...viewProps }: ViewProps): ReactElement {
  return (
    <View
      className={mergeClasses('rounded-card border border-hairline bg-glass', className)}
      {...viewProps}
    />
  );
}
