import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWearServices, useWearState } from '../../hooks/useWearServices';
import { EdgeButton } from '../input/EdgeButton';
import { NoticeLayout } from '../notices/NoticeLayout';
import { IconLabel } from '../ui/IconLabel';
import { WearText } from '../ui/WearText';
import { HuntTimer } from './HuntTimer';
import { ItemCounts } from './ItemCounts';

export function EndedFace(): ReactElement {
  const { t } = useTranslation('wear');
  const isDelivered = useWearState(
    ({ outbox, chunks }) => outbox.entries.length === 0 && chunks.length === 0,
  );

  return (
    <NoticeLayout tone="success">
      <IconLabel icon="checkmark-circle" color="success" label={t('hunt.ended')} />
      <HuntTimer />
      <ItemCounts />
      <WearText variant="body" color="secondary">
        {t(isDelivered ? 'hunt.delivered' : 'hunt.undelivered')}
      </WearText>
    </NoticeLayout>
  );
}

export function DoneButton(): ReactElement | null {
  const { t } = useTranslation('wear');
  const { dismissById } = useWearServices().reminderService;
  const huntId = useWearState(({ hunt }) => hunt?.id);

  if (!huntId) return null;

  return <EdgeButton icon="checkmark" label={t('hunt.done')} onPress={() => dismissById(huntId)} />;
}
