import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Chip } from '../ui/Chip';
import { Pressable } from '../ui/Pressable';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';

interface Bar {
  key: string;
  label: string;
  /** Displayed between the label and `amountText`. */
  detail?: string;
  amount: number;
  amountText: string;
  color: string;
  onPress?: () => void;
}

export interface BarChart {
  label: string;
  bars: Bar[];
  footnote?: string;
}

interface BarCardProps {
  title: string;
  /** One is displayed at a time. */
  charts: readonly [BarChart, ...BarChart[]];
}

export function BarCard({ title, charts }: BarCardProps): ReactElement {
  const [chartIndex, setChartIndex] = useState(0);
  const { bars, footnote } = charts[chartIndex] ?? charts[0];
  const maxAmount = Math.max(...bars.map(({ amount }) => amount));

  return (
    <View className="rounded-card bg-surface px-5 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <SectionHeading title={title} className="py-1" />
        <View role="radiogroup" aria-label={title} className="-mr-1 shrink flex-row flex-wrap">
          {charts.map(({ label }, index) => (
            <Chip
              key={label}
              label={label}
              isSelected={index === chartIndex}
              onPress={() => setChartIndex(index)}
            />
          ))}
        </View>
      </View>
      {bars.map((bar) => (
        <BarRow key={bar.key} bar={bar} fraction={bar.amount > 0 ? bar.amount / maxAmount : 0} />
      ))}
      {footnote ? (
        <Text variant="footnote" className="py-2">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

function BarRow({ bar, fraction }: { bar: Bar; fraction: number }): ReactElement {
  const { label, detail, amountText, color, onPress } = bar;
  const labelClass = useIsLargeText() && detail ? 'w-full' : 'flex-1';
  const accessibilityLabel = [`${label}: ${amountText}`, detail].filter(Boolean).join(', ');
  const content = (
    <View className="min-h-12 justify-center gap-1.5 py-1">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="label" numberOfLines={2} className={labelClass}>
          {label}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
        <Text variant="labelBold" isTabular className="min-w-6 text-right">
          {amountText}
        </Text>
      </View>
      <View className="h-1.5 rounded-full bg-divider">
        <View
          className="h-full rounded-full"
          style={{ width: `${100 * fraction}%`, backgroundColor: color }}
        />
      </View>
    </View>
  );

  if (!onPress) {
    return (
      <View accessible role="group" aria-label={accessibilityLabel}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="active:opacity-70"
    >
      {content}
    </Pressable>
  );
}
