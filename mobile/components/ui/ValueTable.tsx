import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from './mergeClasses';
import { Text } from './Text';

/** A value that does not fit beside its label moves below it. */
export function ValueTable({
  rows,
}: {
  rows: readonly { label: string; value: string }[];
}): ReactElement {
  return (
    <View className="rounded-row bg-surface px-3.5">
      {rows.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          className={mergeClasses(
            'flex-row flex-wrap justify-between gap-x-4 py-2.5',
            index > 0 && 'border-t border-divider',
          )}
        >
          <Text variant="footnote">{label}</Text>
          <Text variant="label" className="shrink">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
