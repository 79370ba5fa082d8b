import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '../../../components/layout/ScrollScreen';
import { TabHeader } from '../../../components/layout/TabHeader';
import { AchievementGrid } from '../../../components/progress/AchievementGrid';
import { EcoImpactCard } from '../../../components/progress/EcoImpactCard';
import { FindCountsCard } from '../../../components/progress/FindCountsCard';
import { FindRatesCard } from '../../../components/progress/FindRatesCard';
import { GroundTotals } from '../../../components/progress/GroundTotals';
import { HeadlineTotals } from '../../../components/progress/HeadlineTotals';
import { MonthlyChart } from '../../../components/progress/MonthlyChart';
import { NoProgress } from '../../../components/progress/NoProgress';
import { ProgressGuideButton } from '../../../components/progress/ProgressGuideButton';
import { FirstPullGate } from '../../../components/sync/FirstPullGate';
import { Text } from '../../../components/ui/Text';
import { useProgress } from '../../../hooks/progress/useProgress';
import { useSyncRefresh } from '../../../hooks/sync/useSyncRefresh';

export default function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const refreshProps = useSyncRefresh();
  const { totals, monthlyTotals, achievements, ...rates } = useProgress();
  const isEmpty = totals.huntCount === 0 && totals.findCount === 0 && totals.trash.itemCount === 0;

  return (
    <ScrollScreen
      {...refreshProps}
      header={
        <TabHeader title={t('navigation.tabs.progress')} trailing={<ProgressGuideButton />} />
      }
      contentClassName="gap-3 pt-0"
    >
      {isEmpty ? (
        <FirstPullGate layout="hunts">
          <NoProgress />
          <AchievementGrid achievements={achievements} />
        </FirstPullGate>
      ) : (
        <>
          <HeadlineTotals totals={totals} />
          <EcoImpactCard totals={totals} achievements={achievements} />
          <MonthlyChart monthlyTotals={monthlyTotals} />
          <FindCountsCard totals={totals} />
          <FindRatesCard {...rates} />
          <AchievementGrid achievements={achievements} />
          <GroundTotals totals={totals} />
          <Text variant="caption" className="pt-1 text-center">
            {t('progress.footer')}
          </Text>
        </>
      )}
    </ScrollScreen>
  );
}
