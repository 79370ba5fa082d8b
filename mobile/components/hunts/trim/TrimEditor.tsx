import type { Hunt } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { MAP_CONTROL_MAX_FONT_SCALE } from '../../../constants/mapCard';
import type { TrimRequest } from '../../../hooks/hunts/trim/useTrimDialog';
import { useTrimRange } from '../../../hooks/hunts/trim/useTrimRange';
import { useHuntEvents } from '../../../hooks/hunts/useHuntEvents';
import type { TrimPlan } from '../../../services/hunts/corrections/trimPlan';
import { selectEventsOnErasedTrail } from '../../../utils/hunts/trimRange';
import { describeErasure } from '../../../utils/hunts/trimTexts';
import { formatLocalTime } from '../../../utils/timeFormatters';
import { ScreenFooter } from '../../layout/Screen';
import { Button } from '../../ui/Button';
import { MaxFontScaleContext, Text } from '../../ui/Text';
import { EdgeStepper } from './EdgeStepper';
import { TrimFigures } from './TrimFigures';
import { TrimMap } from './TrimMap';
import { TrimStrip } from './TrimStrip';

interface TrimEditorProps {
  hunt: Hunt;
  plan: TrimPlan;
  onTrim: (request: TrimRequest) => void;
}

export function TrimEditor({ hunt, plan, onTrim }: TrimEditorProps): ReactElement {
  const { t } = useTranslation();
  const events = useHuntEvents(hunt.id);
  const trim = useTrimRange(plan, events);
  const { range, departure } = trim;
  const erasure = describeErasure(trim.fullRange, range);
  const edgeTimes = {
    startMs: formatLocalTime(range.startMs, hunt.utcOffsetMinutes, 'time'),
    endMs: formatLocalTime(range.endMs, hunt.utcOffsetMinutes, 'time'),
  };

  function requestTrim(): void {
    onTrim({
      hunt,
      range,
      eventsOnErasedTrail: selectEventsOnErasedTrail(events, plan.fixes, range),
    });
  }

  return (
    <View className="flex-1 bg-background">
      <MaxFontScaleContext value={MAP_CONTROL_MAX_FONT_SCALE}>
        <TrimMap plan={plan} events={events} range={range} framedRange={trim.framedRange}>
          <EdgeStepper trim={trim} />
        </TrimMap>
        <View className="-mx-px max-h-[52%] overflow-hidden rounded-t-card border border-b-0 border-hairline bg-background">
          <ScrollView
            alwaysBounceVertical={false}
            indicatorStyle="white"
            contentContainerClassName="gap-3 p-4"
          >
            <View className="gap-0.5">
              <Text role="heading" variant="heading">
                {departure?.atMs === range.endMs
                  ? t(`hunts.trim.departures.${departure.reason}`, { time: edgeTimes.endMs })
                  : t('hunts.trim.title')}
              </Text>
              <Text variant="footnote">
                {erasure ? t('hunts.trim.outcome', { erasure }) : t('hunts.trim.instruction')}
              </Text>
            </View>
            <TrimStrip trim={trim} activityLevels={plan.activityLevels} edgeTimes={edgeTimes} />
            <TrimFigures hunt={hunt} track={plan.track} range={range} edgeTimes={edgeTimes} />
          </ScrollView>
        </View>
      </MaxFontScaleContext>
      <ScreenFooter>
        <Button label={t('hunts.trim.action')} isDisabled={!erasure} onPress={requestTrim} />
      </ScreenFooter>
    </View>
  );
}
