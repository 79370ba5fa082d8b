import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useWearServices, useWearState } from '../../hooks/useWearServices';
import type { WearState } from '../../store/wearStore';
import { getCommonHints } from '../../utils/faceHints';
import { FaceButton } from '../input/FaceButton';
import { Glow } from '../ui/Glow';
import { IconDisc } from '../ui/IconDisc';
import { IconLabel, type IconLabelProps } from '../ui/IconLabel';
import { Stack } from '../ui/Stack';
import { WearText } from '../ui/WearText';

function getStatus(t: TFunction<'wear'>, { gpsStatus }: WearState): IconLabelProps {
  if (gpsStatus === 'denied') return { icon: 'ban', color: 'error', label: t('status.denied') };
  return gpsStatus === 'ready'
    ? { icon: 'locate', color: 'success', label: t('status.gpsReady') }
    : { icon: 'locate', color: 'warning', label: t('status.findingGps') };
}

export function StartFace(): ReactElement {
  const { t } = useTranslation('wear');
  const status = useWearState((state) => getStatus(t, state));

  return (
    <>
      <Glow tone="accent" origin="center" />
      <Stack style={styles.status}>
        <IconLabel {...status} />
      </Stack>
    </>
  );
}

export function StartButton(): ReactElement {
  const { t } = useTranslation('wear');
  const { startHunt } = useWearServices().huntService;
  const hint = useWearState((state) => getCommonHints(t, state)[0]);

  return (
    <FaceButton style={styles.button} onPress={startHunt}>
      <Stack gap={hint ? 3 : 9}>
        <IconDisc icon="play" tone="accent" diameter={hint ? 62 : 78} />
        <Stack>
          <WearText variant="title">{t('hunt.start')}</WearText>
          {hint && (
            <WearText variant="body" color="secondary">
              {hint}
            </WearText>
          )}
        </Stack>
      </Stack>
    </FaceButton>
  );
}

const styles = StyleSheet.create({
  status: { marginTop: '13%', height: '12%' },
  button: { top: '26%', height: '58%', alignSelf: 'center' },
});
