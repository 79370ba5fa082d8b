import type { Tone } from '@furrow/theme';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, type LayoutRectangle } from 'react-native';

import { Chip } from './Chip';

interface FilterChipsProps<T> {
  options: readonly { value: T; label: string; tone?: Tone; dotColor?: string }[];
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
  const scrollRef = useRef<ScrollView>(null);
  const { width: screenWidth } = useWindowDimensions();
  const [scrollOffsetsByKey, setScrollOffsetsByKey] = useState<Record<string, number>>({});
  const scrollOffset = scrollOffsetsByKey[String(value)];

  // Keeps the selected chip in view, after mounting and after any change of `value`.
  useEffect(() => {
    if (scrollOffset !== undefined) scrollRef.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  function recordLayout(key: string, { x, width }: LayoutRectangle): void {
    const offset = x + width <= screenWidth ? 0 : x - (screenWidth - width) / 2;
    setScrollOffsetsByKey((previous) => ({ ...previous, [key]: offset }));
  }

  return (
    <ScrollView
      ref={scrollRef}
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
          dotColor={option.dotColor}
          onLayout={({ nativeEvent }) => recordLayout(String(option.value), nativeEvent.layout)}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}
