import { formatElapsedMinutes, getOutboxCounts } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWearState } from '../../hooks/useWearServices';
import { selectElapsedSeconds, selectUnfinishedHunt } from '../../store/selectors';
import { WearText } from '../ui/WearText';
import { FaceLayout } from './FaceLayout';

/** Ambient mode redraws once a minute and must light few pixels: no seconds, no color. */
export function DimmedFace(): ReactElement {
  const { t } = useTranslation('wear');
  const status = useWearState((state) => selectUnfinishedHunt(state)?.status);
  const elapsedText = useWearState((state) => formatElapsedMinutes(selectElapsedSeconds(state)));
  const { flagCount, findCount } = useWearState(({ outbox }) => getOutboxCounts(outbox));
  const totalsText = t('hunt.totals', {
    flags: t('hunt.flagCount', { count: flagCount }),
    finds: t('hunt.findCount', { count: findCount }),
  });
  const huntText = status === 'paused' ? t('status.paused') : totalsText;

  return (
    <FaceLayout>
      {status && (
        <WearText variant="figure" color="placeholder">
          {elapsedText}
        </WearText>
      )}
      <WearText variant="body" color="placeholder">
        {status ? huntText : t('appName')}
      </WearText>
    </FaceLayout>
  );
}
