import { SECONDS_PER_HOUR, type Achievement, type AchievementMetric } from '@furrow/core';

import { i18n } from '../../i18n/i18n';
import { formatNumber, type MeasureFormatters } from '../measureFormatters';

const MAX_FRACTIONAL_HOURS = 10;

interface AchievementTexts {
  name: string;
  requirement: string;
  /** "8.4 kg of 10 kg" */
  progress: string;
}

/** Whole hours round down, so that 100 never appears beside a locked achievement for 100 hours. */
export function formatHours(totalSeconds: number): string {
  const hours = totalSeconds / SECONDS_PER_HOUR;
  return formatNumber(
    hours < MAX_FRACTIONAL_HOURS ? Math.round(hours * 10) / 10 : Math.floor(hours),
  );
}

function formatAmount(
  metric: AchievementMetric,
  amount: number,
  { formatArea, formatWeight }: MeasureFormatters,
): string {
  if (metric === 'areaM2') return formatArea(amount).text;
  if (metric === 'trashWeightKg') return formatWeight(amount).text;
  if (metric === 'durationSeconds') return formatHours(amount);
  return formatNumber(amount);
}

export function describeAchievement(
  { code, metric, progress, target }: Achievement,
  formatters: MeasureFormatters,
): AchievementTexts {
  const amounts = {
    progress: formatAmount(metric, progress, formatters),
    target: formatAmount(metric, target, formatters),
  };
  return {
    name: i18n.t(`progress.achievements.${code}.name`),
    requirement: i18n.t(`progress.achievements.${code}.requirement`, amounts),
    progress: i18n.t('progress.fraction', amounts),
  };
}
