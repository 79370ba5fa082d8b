import type { MonthlyTotal } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatHours } from '../../utils/progress/achievementTexts';
import { formatLocalTime } from '../../utils/timeFormatters';
import { mergeClasses } from '../ui/mergeClasses';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 56;
/** The lower bound of `maxSeconds`, so that one short hunt does not draw a full-height bar. */
const MIN_SCALE_SECONDS = 4 * 3600;
/** Twelve columns leave no room for larger labels. */
const MAX_LABEL_SCALE = 1.2;

interface MonthColumnProps {
  total: MonthlyTotal;
  maxSeconds: number;
  isCurrent: boolean;
}

export function MonthlyChart({ monthlyTotals }: { monthlyTotals: MonthlyTotal[] }): ReactElement {
  const { t } = useTranslation();
  const maxSeconds = Math.max(
    MIN_SCALE_SECONDS,
    ...monthlyTotals.map(({ durationSeconds }) => durationSeconds),
  );

  return (
    <View className="gap-2 rounded-card bg-surface px-5 pb-3 pt-4">
      <SectionHeading title={t('progress.chart.title')} />
      <View className="-mx-1.5 min-h-24 flex-row">
        {monthlyTotals.map((total) => (
          <MonthColumn
            key={total.month}
            total={total}
            maxSeconds={maxSeconds}
            isCurrent={total === monthlyTotals.at(-1)}
          />
        ))}
      </View>
    </View>
  );
}

function MonthColumn({ total, maxSeconds, isCurrent }: MonthColumnProps): ReactElement {
  const { t } = useTranslation();
  const { huntCount, durationSeconds } = total;
  const month = formatLocalTime(`${total.month}-01`, 0, 'month');
  const hours = formatHours(durationSeconds);
  const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * durationSeconds) / maxSeconds);
  const labelProps = {
    variant: 'caption',
    color: isCurrent ? 'accent' : 'secondary',
    maxFontSizeMultiplier: MAX_LABEL_SCALE,
  } as const;

  return (
    <View
      accessible
      role="img"
      aria-label={t('progress.chart.column', { month, hours, count: huntCount })}
      className="flex-1 items-center justify-end gap-1"
    >
      {huntCount > 0 && <Text {...labelProps}>{hours}</Text>}
      <View
        className={mergeClasses(
          'w-4 rounded-md bg-hairline',
          huntCount > 0 && 'bg-white/35',
          isCurrent && 'bg-accent',
        )}
        style={{ height }}
      />
      <Text {...labelProps}>{month.charAt(0)}</Text>
    </View>
  );
}
