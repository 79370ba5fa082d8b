import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTotalsText } from '../../hooks/useTotalsText';
import { useWearState } from '../../hooks/useWearServices';
import { selectHasHuntJustEnded } from '../../store/selectors';
import { WearText } from '../ui/WearText';
import { FaceLayout } from './FaceLayout';
import { FaceMessage } from './FaceMessage';
import { StatusBadge } from './StatusBadge';

export function NoHuntFace(): ReactElement {
  const { t } = useTranslation('wear');
  const hasHuntJustEnded = useWearState(selectHasHuntJustEnded);
  const totalsText = useTotalsText();

  if (hasHuntJustEnded) {
    return (
      <FaceLayout glowTone="success">
        <FaceMessage
          icon="checkmark-circle"
          tone="success"
          title={t('ended.title')}
          hint={t('ended.hint')}
        />
        <WearText variant="label">{totalsText}</WearText>
        <StatusBadge />
      </FaceLayout>
    );
  }

  return (
    <FaceLayout>
      <FaceMessage
        icon="phone-portrait-outline"
        tone="accent"
        title={t('noHunt.title')}
        hint={t('noHunt.hint')}
      />
      <StatusBadge />
    </FaceLayout>
  );
}
