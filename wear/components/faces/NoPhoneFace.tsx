import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Stack } from '../ui/Stack';
import { WearText } from '../ui/WearText';
import { FaceLayout } from './FaceLayout';
import { GestureLegend } from './GestureLegend';
import { StatusBadge } from './StatusBadge';
import { StatusLine } from './StatusLine';

/** No hunt is known and the phone cannot be asked. Gestures work, and their items wait. */
export function NoPhoneFace(): ReactElement {
  const { t } = useTranslation('wear');

  return (
    <FaceLayout>
      <StatusLine />
      <Stack>
        <WearText variant="title" role="heading">
          {t('noPhone.title')}
        </WearText>
        <WearText variant="body" color="secondary">
          {t('noPhone.hint')}
        </WearText>
      </Stack>
      <GestureLegend hasCounts={false} />
      <StatusBadge />
    </FaceLayout>
  );
}
