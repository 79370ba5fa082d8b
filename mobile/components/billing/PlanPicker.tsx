import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProPlan } from '../../adapters/billing/billing';
import type { Paywall } from '../../hooks/billing/usePaywall';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { getYearlySavingPercent } from '../../utils/billing/yearlySaving';
import { playHaptic } from '../../utils/haptics';
import { Glow } from '../ui/Glow';
import { Icon } from '../ui/Icon';
import { mergeClasses } from '../ui/mergeClasses';
import { Pressable } from '../ui/Pressable';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

interface PlanTileProps {
  plan: ProPlan;
  savingPercent: number | null;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

function PlanTile({
  plan,
  savingPercent,
  isSelected,
  isDisabled,
  onSelect,
}: PlanTileProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  function handlePress(): void {
    playHaptic('selection');
    onSelect();
  }

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={handlePress}
      className={mergeClasses(
        'overflow-hidden rounded-tile border-2 p-3 active:opacity-70',
        isLargeText ? 'w-full' : 'flex-1',
        isSelected ? 'border-accent bg-background' : 'border-surface bg-surface',
      )}
    >
      {isSelected && <Glow tone="accent" peakOpacity={0.28} />}
      <View className="flex-row items-center justify-between gap-1">
        <Text variant="labelBold" className="shrink">
          {t(`billing.plans.${plan.period}.name`)}
        </Text>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={22}
          color={isSelected ? 'accent' : 'placeholder'}
        />
      </View>
      <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
        {plan.displayPrice}
      </Text>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text variant="footnote">{t(`billing.plans.${plan.period}.unit`)}</Text>
        {savingPercent !== null && (
          <Text variant="labelBold" color="accent">
            {t('billing.plans.saving', { percent: savingPercent })}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

export function PlanPicker({ paywall }: { paywall: Paywall }): ReactElement | null {
  const { t } = useTranslation();
  const { plans, selectedPlan, selectPeriod, isPurchasing } = paywall;
  if (plans === 'unreachable') return null;

  if (plans === 'loading') {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t('billing.plans.loading')}
        className="flex-row gap-3"
      >
        <Skeleton className="h-[100px] flex-1 rounded-tile" />
        <Skeleton className="h-[100px] flex-1 rounded-tile" />
      </View>
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('billing.plans.label')}
      className="flex-row flex-wrap gap-3"
    >
      {plans.map((plan) => (
        <PlanTile
          key={plan.period}
          plan={plan}
          savingPercent={plan.period === 'year' ? getYearlySavingPercent(plans) : null}
          isSelected={plan === selectedPlan}
          isDisabled={isPurchasing}
          onSelect={() => selectPeriod(plan.period)}
        />
      ))}
    </View>
  );
}
