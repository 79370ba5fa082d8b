import type { MonthlyTotal } from '@furrow/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { i18n } from '../../i18n/i18n';
import { joinCaption } from '../../utils/measureFormatters';
import { formatDuration, formatLocalTime } from '../../utils/timeFormatters';
import { mergeClasses } from '../ui/mergeClasses';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 60;

function formatMonth(month: string): string {
  return formatLocalTime(`${month}-01`, 0, 'month');
}

function describeMonth({ month, huntCount, recordedSeconds }: MonthlyTotal): string {
  return joinCaption([
    formatMonth(month),
    huntCount > 0 && formatDuration(recordedSeconds),
    i18n.t('progress.chart.huntCount', { count: huntCount }),
  ]);
}

export function MonthlyChart({ monthlyTotals }: { monthlyTotals: MonthlyTotal[] }): ReactElement {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(monthlyTotals.length - 1);
  const descriptions = monthlyTotals.map(describeMonth);
  const maxSeconds = Math.max(1, ...monthlyTotals.map(({ recordedSeconds }) => recordedSeconds));

  return (
    <View className="rounded-card bg-surface px-5 pb-3 pt-4">
      <SectionHeading title={t('progress.chart.title')} />
      <Text variant="label">{descriptions[selectedIndex]}</Text>
      <View className="-mx-1.5 flex-row">
        {monthlyTotals.map(({ month, recordedSeconds }, index) => (
          <Pressable
            key={month}
            role="button"
            aria-label={descriptions[index]}
            onPress={() => setSelectedIndex(index)}
            className="min-h-12 flex-1 items-center justify-end gap-1 pt-3 active:opacity-70"
          >
            <View
              className={mergeClasses(
                'w-4 rounded-md bg-hairline',
                recordedSeconds > 0 && 'bg-white/35',
                index === selectedIndex && 'bg-accent',
              )}
              style={{
                height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * recordedSeconds) / maxSeconds),
              }}
            />
            <Text
              variant="caption"
              color={index === selectedIndex ? 'accent' : 'secondary'}
              maxFontSizeMultiplier={1.5}
            >
              {formatMonth(month).charAt(0)}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
