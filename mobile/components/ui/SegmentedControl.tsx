import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SlidingTrack } from './SlidingTrack';
import { Text } from './Text';

interface SegmentedControlProps<T> {
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
  accessibilityLabel?: string;
}

export function SegmentedControl<T extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: SegmentedControlProps<T>): ReactElement {
  const selectedIndex = options.findIndex((option) => option.value === value);
  const segments = options.map(({ label }, index) => ({
    label,
    content: (
      <Text
        variant="labelBold"
        color={index === selectedIndex ? 'foreground' : 'secondary'}
        maxFontSizeMultiplier={1.5}
        className="px-1 py-2 text-center"
      >
        {label}
      </Text>
    ),
  }));

  function selectSegment(index: number): void {
    const option = options[index];
    if (option && index !== selectedIndex) onChange(option.value);
  }

  return (
    <View className="rounded-full bg-surface p-1">
      <SlidingTrack
        segments={segments}
        selectedIndex={selectedIndex}
        onSelect={selectSegment}
        accessibilityLabel={accessibilityLabel}
      />
    </View>
  );
}
