import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { playHaptic } from '../../utils/haptics';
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

  function selectSegment(index: number): void {
    const option = options[index];
    if (!option || index === selectedIndex) return;
    playHaptic('selection');
    onChange(option.value);
  }

  return (
    <View className="rounded-full bg-surface p-1">
      <SlidingTrack
        segmentCount={options.length}
        selectedIndex={selectedIndex}
        onDragSelect={selectSegment}
        accessibilityLabel={accessibilityLabel}
      >
        {options.map((option, index) => (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={index === selectedIndex}
            onPress={() => selectSegment(index)}
            className="-my-1 min-h-12 flex-1 items-center justify-center px-2 py-2 active:opacity-70"
          >
            <Text
              variant="labelBold"
              color={index === selectedIndex ? 'foreground' : 'secondary'}
              maxFontSizeMultiplier={1.5}
              className="text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        ))}
      </SlidingTrack>
    </View>
  );
}
