import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useWearState } from '../../hooks/useWearServices';
import { getRainLockHints } from '../../utils/faceHints';
import { IconLabel } from '../ui/IconLabel';
import { Stack } from '../ui/Stack';
import { FaceMessage } from './FaceMessage';

/** Rain lock without a hunt. */
export function LockedFace(): ReactElement {
  const { t } = useTranslation('wear');
  const hints = useWearState((state) => getRainLockHints(t, state));

  return (
    <FaceMessage
      icon="lock-closed"
      tone="info"
      title={t('status.rainLock')}
      hint={hints.join('\n')}
    />
  );
}

/** Takes the place of a face's buttons under Rain lock. */
export function UnlockHint(): ReactElement {
  const { t } = useTranslation('wear');

  return (
    <Stack style={styles.hint}>
      <IconLabel icon="lock-closed" color="info" label={t('hint.unlock')} />
    </Stack>
  );
}

const styles = StyleSheet.create({ hint: { position: 'absolute', top: '75%', width: '100%' } });
