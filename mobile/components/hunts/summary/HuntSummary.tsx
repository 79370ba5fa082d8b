import type { Hunt } from '@furrow/core';
import { useRouter } from 'expo-router';
import { type PropsWithChildren, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHuntTrack } from '../../../hooks/hunts/useHuntTrack';
import { useIsEmptyHunt } from '../../../hooks/hunts/useIsEmptyHunt';
import type { ReopenAction } from '../../../hooks/hunts/useReopenHunt';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { getRoughReason } from '../../../utils/hunts/huntFigures';
import { getHuntTitle } from '../../../utils/hunts/huntTitle';
import { ScrollScreen } from '../../layout/ScrollScreen';
import { ShareSummaryButton } from '../../permissions/sharing/ShareSummaryButton';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { WatchTaskCards } from '../../watch/triage/WatchTaskCards';
import { HuntStats } from '../HuntStats';
import { TrackNotice } from '../TrackNotice';
import { ActivitySummary } from './ActivitySummary';
import { CoverageCard } from './CoverageCard';
import { DiscardHuntButton } from './DiscardHuntButton';
import { FigureGuideSheet } from './FigureGuideSheet';
import { SummaryActions } from './SummaryActions';
import { SummaryFinds } from './SummaryFinds';
import { SummaryHeader } from './SummaryHeader';

interface HuntSummaryProps {
  hunt: Hunt;
  reopenAction: ReopenAction;
}

export function HuntSummary({ hunt, reopenAction }: HuntSummaryProps): ReactElement {
  const { t } = useTranslation();
  const track = useHuntTrack(hunt);
  const isEmpty = useIsEmptyHunt(hunt);
  const roughReason =
    track.status !== 'noTrail' && !isEmpty && getRoughReason(hunt, track.analysis);
  const [isGuideVisible, setIsGuideVisible] = useState(false);
  // With large text, two buttons in the footer would take a third of the screen.
  const isLargeText = useIsLargeText();
  const secondaryButton = isEmpty ? (
    <DiscardHuntButton hunt={hunt} />
  ) : (
    <ShareSummaryButton hunt={hunt} />
  );

  return (
    <>
      <ScrollScreen
        glowTone="accent"
        header={<SummaryHeader hunt={hunt} onGuidePress={() => setIsGuideVisible(true)} />}
        footer={<SummaryFooter hunt={hunt}>{!isLargeText && secondaryButton}</SummaryFooter>}
        contentClassName="gap-3 pt-0"
      >
        <SummaryTitle hunt={hunt} reopenAction={reopenAction} />
        {isEmpty ? (
          <Notice
            tone="info"
            title={t('hunts.summary.empty.title')}
            message={t('hunts.summary.empty.message')}
          />
        ) : (
          <CoverageCard hunt={hunt} track={track} />
        )}
        <TrackNotice track={track} />
        <HuntStats hunt={hunt} size="medium" />
        <ActivitySummary hunt={hunt} />
        {roughReason && (
          <Notice
            icon="cellular-outline"
            title={t('hunts.summary.rough.title')}
            message={t(`hunts.summary.rough.${roughReason}`)}
          />
        )}
        <SummaryFinds hunt={hunt} />
        <WatchTaskCards huntId={hunt.id} />
        <SummaryActions hunt={hunt} departures={track.analysis?.departures ?? []} />
        {isLargeText && secondaryButton}
      </ScrollScreen>
      <FigureGuideSheet isVisible={isGuideVisible} onClose={() => setIsGuideVisible(false)} />
    </>
  );
}

function SummaryTitle({ hunt, reopenAction }: HuntSummaryProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <View
      className={isLargeText ? 'items-start gap-2' : 'flex-row items-center justify-between gap-2'}
    >
      <Text role="heading" variant="largeTitle" numberOfLines={3} className="shrink">
        {getHuntTitle(hunt)}
      </Text>
      {reopenAction.canReopen && (
        <Button
          variant="secondary"
          size="compact"
          label={t('hunts.reopening.shortAction')}
          accessibilityLabel={t('hunts.reopening.action')}
          isLoading={reopenAction.isReopening}
          onPress={reopenAction.reopenHunt}
        />
      )}
    </View>
  );
}

function SummaryFooter({ hunt, children }: PropsWithChildren<{ hunt: Hunt }>): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  /** Returns to Hunt Detail when that opened the summary, and replaces the summary otherwise. */
  function openHuntDetail(): void {
    router.dismissTo(`/hunt/${hunt.id}`);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {children ? <View className="max-w-full grow">{children}</View> : null}
      <Button label={t('hunts.summary.viewHunt')} onPress={openHuntDetail} className="grow px-3" />
    </View>
  );
}
