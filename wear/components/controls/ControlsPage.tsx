import { WATCH_ITEM_TYPES } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DISPLAY_BLACK, ITEM_TONES } from '../../constants/colors';
import { HOLD_DURATION_MS, useHold } from '../../hooks/useHold';
import { useWearServices, useWearState } from '../../hooks/useWearServices';
import { selectIsGlovesEnabled } from '../../store/selectors';
import { formatTimeOfDay } from '../../utils/formats';
import { FaceMessage } from '../faces/FaceMessage';
import { ProgressRing } from '../ui/ProgressRing';
import { RoundButton } from '../ui/RoundButton';
import { RowButton } from '../ui/RowButton';
import { ScrollPage } from '../ui/ScrollPage';
import { Stack } from '../ui/Stack';

/** By the hunt's status. No hunt counts as `finished`. */
const HUNT_ACTIONS = {
  recording: { icon: 'pause', name: 'pause' },
  paused: { icon: 'play', name: 'resume' },
  finished: { icon: 'play', name: 'start' },
} as const;

function EndProgress({ startedAtMs }: { startedAtMs: number }): ReactElement {
  const { t } = useTranslation('wear');

  return (
    <View style={[StyleSheet.absoluteFill, styles.endProgress]}>
      <FaceMessage icon="stop" tone="error" title={t('hold.title')} hint={t('hold.toEnd')} />
      <ProgressRing startedAtMs={startedAtMs} durationMs={HOLD_DURATION_MS} color="error" />
    </View>
  );
}

export function ControlsPage(): ReactElement {
  const { t } = useTranslation('wear');
  const { huntService, itemService, locationService, navigationService, settingsService } =
    useWearServices();
  const { showPage, withReturnToFace } = navigationService;
  const { startedAtMs, buildHoldProps } = useHold();
  const status = useWearState(({ hunt }) => hunt?.status ?? 'finished');
  const suggestedEndAtMs = useWearState(({ reminder }) => reminder?.suggestedEndAtMs ?? null);
  const isLocationDenied = useWearState(({ gpsStatus }) => gpsStatus === 'denied');
  const isGlovesEnabled = useWearState(selectIsGlovesEnabled);
  const huntAction = HUNT_ACTIONS[status];

  return (
    <>
      <ScrollPage>
        <Stack gap={1}>
          <Stack direction="row" gap={4}>
            <RoundButton
              icon={huntAction.icon}
              label={t(`controls.${huntAction.name}`)}
              onPress={withReturnToFace(huntService[`${huntAction.name}Hunt`])}
            />
            <RoundButton
              icon="navigate"
              label={t('controls.flags')}
              onPress={() => showPage('flags')}
            />
          </Stack>
          <Stack direction="row" gap={4}>
            {WATCH_ITEM_TYPES.map((type) => (
              <RoundButton
                key={type}
                icon={type}
                tone={ITEM_TONES[type]}
                label={t(`item.${type}`)}
                onPress={withReturnToFace(() => itemService.logItem(type))}
              />
            ))}
          </Stack>
        </Stack>
        {isLocationDenied && (
          <RowButton
            icon="locate"
            tone="success"
            label={t('controls.allowLocation')}
            detail={t('controls.allowLocationHint')}
            onPress={withReturnToFace(locationService.requestPermission)}
          />
        )}
        {suggestedEndAtMs !== null && (
          <RowButton
            icon="stop"
            tone="error"
            label={t('controls.endAt', { time: formatTimeOfDay(suggestedEndAtMs) })}
            {...buildHoldProps(withReturnToFace(() => huntService.endHunt(suggestedEndAtMs)))}
          />
        )}
        <RowButton
          icon="list"
          tone="neutral"
          label={t('controls.recent')}
          onPress={() => showPage('recent')}
        />
        <RowButton
          icon="water"
          tone="info"
          label={t('controls.rainLock')}
          onPress={withReturnToFace(() => settingsService.setIsRainLocked(true))}
        />
        <RowButton
          icon="hand-left"
          tone="neutral"
          label={t('controls.gloves')}
          isChecked={isGlovesEnabled}
          onPress={() => settingsService.setIsGlovesEnabled(!isGlovesEnabled)}
        />
        {status !== 'finished' && (
          <RowButton
            icon="stop"
            tone="error"
            label={t('controls.end')}
            {...buildHoldProps(withReturnToFace(huntService.endHunt))}
          />
        )}
      </ScrollPage>
      {startedAtMs !== null && <EndProgress startedAtMs={startedAtMs} />}
    </>
  );
}

const styles = StyleSheet.create({
  endProgress: { backgroundColor: DISPLAY_BLACK, pointerEvents: 'none' },
});
