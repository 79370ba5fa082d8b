import type { Tone } from '@furrow/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useWearState } from '../../hooks/useWearServices';
import { selectUnfinishedHunt } from '../../store/selectors';
import { Stack } from '../ui/Stack';
import { WearIcon, type WearIconName } from '../ui/WearIcon';
import { WearText } from '../ui/WearText';

function useStatus(): { icon: WearIconName; tone: Tone; label: string } {
  const { t } = useTranslation('wear');
  const hunt = useWearState(selectUnfinishedHunt);
  const gpsStatus = useWearState((state) => state.gpsStatus);

  if (hunt?.status === 'paused') return { icon: 'pause', tone: 'warning', label: t('hunt.paused') };
  if (gpsStatus === 'denied') return { icon: 'ban', tone: 'error', label: t('gps.denied') };
  if (gpsStatus !== 'ready')
    return { icon: 'locate', tone: 'warning', label: t(`gps.${gpsStatus}`) };
  return { icon: 'locate', tone: 'success', label: hunt?.siteName || t('gps.ready') };
}

/** The site's name while all is well, otherwise the most important problem. */
export function StatusLine(): ReactElement {
  const { icon, tone, label } = useStatus();

  return (
    <Stack direction="row" gap={3} style={styles.line}>
      <WearIcon name={icon} size={12} color={tone} />
      <WearText variant="body" color={tone}>
        {label}
      </WearText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // A round display is narrow at this height.
  line: { maxWidth: '74%' },
});
