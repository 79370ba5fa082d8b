import type { Tone } from '@furrow/theme';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Chip } from './Chip';

interface FilterChipsProps<T> {
  options: readonly { value: T; label: string; tone?: Tone }[];
  value: T;
  onChange: (value: T) => void;
  accessibilityLabel: string;
}

/** Extends over its parent's 16-point side padding, so that the chips scroll to the screen's edge. */
export function FilterChips<T extends string | number | null>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: FilterChipsProps<T>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={accessibilityLabel}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          tone={option.tone}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}
