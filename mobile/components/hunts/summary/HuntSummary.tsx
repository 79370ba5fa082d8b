import type { Hunt } from '@furrow/core';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHuntTrack } from '../../../hooks/hunts/useHuntTrack';
import { useHuntRecords } from '../../../hooks/useRecords';
import { getHuntTitle } from '../../../utils/hunts/huntTitle';
import { ScrollScreen } from '../../layout/ScrollScreen';
import { ShareSummaryButton } from '../../permissions/sharing/ShareSummaryButton';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { WatchTaskCards } from '../../watch/triage/WatchTaskCards';
import { TrackNotice } from '../TrackNotice';
import { ActivitySummary } from './ActivitySummary';
import { CategoryTotals } from './CategoryTotals';
import { CoverageCard } from './CoverageCard';
import { FigureGuideSheet } from './FigureGuideSheet';
import { SummaryFigures } from './SummaryFigures';
import { SummaryHeader } from './SummaryHeader';

export function HuntSummary({ hunt }: { hunt: Hunt }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const finds = useHuntRecords('find', hunt.id);
  const track = useHuntTrack(hunt);
  const [isGuideVisible, setIsGuideVisible] = useState(false);

  /** Returns to Hunt Detail when that opened the summary, and replaces the summary otherwise. */
  function openHuntDetail(): void {
    router.dismissTo(`/hunt/${hunt.id}`);
  }

  return (
    <>
      <ScrollScreen
        glowTone="accent"
        header={<SummaryHeader hunt={hunt} onGuidePress={() => setIsGuideVisible(true)} />}
        footer={
          <>
            <Button label={t('hunts.summary.viewHunt')} onPress={openHuntDetail} />
            <ShareSummaryButton hunt={hunt} />
          </>
        }
        contentClassName="gap-3 pt-0"
      >
        <Text role="heading" variant="largeTitle" numberOfLines={3} className="text-center">
          {getHuntTitle(hunt)}
        </Text>
        <ActivitySummary hunt={hunt} track={track} />
        <SummaryFigures hunt={hunt} finds={finds} />
        <WatchTaskCards huntId={hunt.id} />
        <CoverageCard hunt={hunt} track={track} />
        <TrackNotice track={track} />
        <CategoryTotals finds={finds} />
      </ScrollScreen>
      <FigureGuideSheet isVisible={isGuideVisible} onClose={() => setIsGuideVisible(false)} />
    </>
  );
}
