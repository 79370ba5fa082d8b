import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '../../ui/mergeClasses';

/** The last vertex is highlighted, because the next one connects to it. */
export function VertexHandle({ isLast }: { isLast: boolean }): ReactElement {
  return (
    <View collapsable={false} className="h-12 w-12 items-center justify-center">
      <View
        className={mergeClasses(
          'h-5 w-5 rounded-full border-[3px] border-background bg-primary',
          isLast && 'h-6 w-6 bg-accent',
        )}
      />
    </View>
  );
}
