import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HOLD_DURATION_MS, useHold } from '../../hooks/useHold';
import { useWearServices } from '../../hooks/useWearServices';
import { ProgressRing } from '../ui/ProgressRing';
import { WearButton } from '../ui/WearButton';

/** A transparent button over the face. It takes every touch, and only a hold has an effect. */
export function RainLockCover(): ReactElement {
  const { t } = useTranslation('wear');
  const { setIsRainLocked } = useWearServices().settingsService;
  const { startedAtMs, buildHoldProps } = useHold();

  return (
    <>
      <WearButton
        aria-label={t('controls.unlock')}
        style={StyleSheet.absoluteFill}
        {...buildHoldProps(() => setIsRainLocked(false))}
      />
      {startedAtMs !== null && (
        <ProgressRing startedAtMs={startedAtMs} durationMs={HOLD_DURATION_MS} color="info" />
      )}
    </>
  );
}
