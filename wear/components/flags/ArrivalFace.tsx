import type { FlagOutcome } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useWearServices } from '../../hooks/useWearServices';
import type { Guidance } from '../../store/wearStore';
import { Glow } from '../ui/Glow';
import { IconLabel } from '../ui/IconLabel';
import { RoundButton } from '../ui/RoundButton';
import { Stack } from '../ui/Stack';
import { WearButton } from '../ui/WearButton';
import { WearText } from '../ui/WearText';

interface ArrivalFaceProps {
  guidance: Guidance;
  radiusText: string;
}

export function ArrivalFace({ guidance, radiusText }: ArrivalFaceProps): ReactElement {
  const { t } = useTranslation('wear');
  const { guidanceService, itemService, navigationService } = useWearServices();
  const { flag, otherFlagCount } = guidance;

  function buildPressHandler(outcome: FlagOutcome): () => void {
    return navigationService.withReturnToFace(() => itemService.digFlag(flag, outcome));
  }

  return (
    <>
      <Glow tone="flag" origin="top" />
      <Stack role="alert" aria-live="polite" gap={2} style={styles.heading}>
        <IconLabel icon="flag" color="flag" label={t('flags.within', { distance: radiusText })} />
        <WearText variant="title">{t('numberedItem.flag', { number: flag.flagNumber })}</WearText>
      </Stack>
      <Stack direction="row" gap={4}>
        <RoundButton
          icon="find"
          tone="accent"
          label={t('item.find')}
          onPress={buildPressHandler('find')}
        />
        <RoundButton
          icon="trash"
          tone="trash"
          label={t('item.trash')}
          onPress={buildPressHandler('trash')}
        />
        <RoundButton
          icon="close"
          label={t('flags.nothing')}
          onPress={buildPressHandler('nothing')}
        />
      </Stack>
      {otherFlagCount > 0 && (
        <WearButton onPress={() => guidanceService.selectAnotherFlag(1)}>
          <WearText variant="label" color="secondary">
            {t('flags.next')}
          </WearText>
        </WearButton>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { height: '41%', justifyContent: 'flex-end', paddingBottom: '4%' },
});
