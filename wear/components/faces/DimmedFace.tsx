import { formatElapsedMinutes } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTotalsText } from '../../hooks/useTotalsText';
import { useWearState } from '../../hooks/useWearServices';
import { selectElapsedMs, selectUnfinishedHunt } from '../../store/selectors';
import { WearText } from '../ui/WearText';
import { FaceLayout } from './FaceLayout';

/** Ambient mode redraws once a minute and must light few pixels: no seconds, no color. */
export function DimmedFace(): ReactElement {
  const { t } = useTranslation('wear');
  const hunt = useWearState(selectUnfinishedHunt);
  const elapsedMs = useWearState(selectElapsedMs);
  const totalsText = useTotalsText();
  const huntText = hunt?.status === 'paused' ? t('hunt.paused') : totalsText;

  return (
    <FaceLayout>
      {hunt && (
        <WearText variant="timer" color="placeholder">
          {formatElapsedMinutes(elapsedMs / 1000)}
        </WearText>
      )}
      <WearText variant="body" color="placeholder">
        {hunt ? huntText : t('appName')}
      </WearText>
    </FaceLayout>
  );
}
