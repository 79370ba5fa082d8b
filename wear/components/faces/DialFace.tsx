import { DIAL_COUNTDOWN_MS, WATCH_ITEM_TYPES } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ITEM_TONES } from '../../constants/colors';
import { useScale } from '../../hooks/useScale';
import { useWearState } from '../../hooks/useWearServices';
import { Arcs } from '../ui/Arcs';
import { IconDisc } from '../ui/IconDisc';
import { ProgressRing } from '../ui/ProgressRing';
import { Stack } from '../ui/Stack';
import { WearText } from '../ui/WearText';
import { FaceLayout } from './FaceLayout';

const RING = { diameter: 86, strokeWidth: 5 };
/** One arc for each item type, centered on the crown. */
const STEP_ARC = { firstStartDeg: 40, intervalDeg: 37, sweepDeg: 27 };

export function DialFace(): ReactElement | null {
  const { t } = useTranslation('wear');
  const dial = useWearState((state) => state.dial);
  const ringSize = RING.diameter * useScale();

  if (!dial) return null;

  const stepArcs = WATCH_ITEM_TYPES.map((type, index) => ({
    startDeg: STEP_ARC.firstStartDeg + index * STEP_ARC.intervalDeg,
    sweepDeg: STEP_ARC.sweepDeg,
    color: ITEM_TONES[type],
    opacity: type === dial.selection ? 1 : 0.35,
  }));

  return (
    <>
      <Arcs arcs={stepArcs} />
      <FaceLayout>
        <Stack style={{ width: ringSize, height: ringSize }}>
          <Arcs arcs={[{ startDeg: 0, sweepDeg: 360, color: 'selection' }]} {...RING} />
          <ProgressRing
            startedAtMs={dial.turnedAtMs}
            durationMs={DIAL_COUNTDOWN_MS}
            color="primary"
            {...RING}
          />
          <IconDisc icon={dial.selection} tone={ITEM_TONES[dial.selection]} diameter={64} />
        </Stack>
        <Stack style={styles.caption}>
          <WearText variant="headline" role="heading" aria-live="polite">
            {t(`item.${dial.selection}`)}
          </WearText>
          <WearText variant="body" color="secondary">
            {t('dial.cancelHint')}
          </WearText>
        </Stack>
      </FaceLayout>
    </>
  );
}

// Large text wraps before it reaches the arcs.
const styles = StyleSheet.create({ caption: { maxWidth: '76%' } });
