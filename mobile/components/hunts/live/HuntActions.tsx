import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFlagAction } from '../../../hooks/flags/useFlagAction';
import { useMapLayout } from '../../../hooks/map/live/useMapLayout';
import { useTrashAction } from '../../../hooks/map/live/useTrashAction';
import { playHaptic } from '../../../utils/haptics';
import { Button } from '../../ui/Button';

export function HuntActions({ huntId }: { huntId: string }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { isNarrow } = useMapLayout();
  const flagPosition = useFlagAction(huntId);
  const logTrash = useTrashAction(huntId);

  function openLogFind(): void {
    playHaptic('impact');
    router.navigate('/log-find');
  }

  return (
    <>
      <Button
        variant="flag"
        size="field"
        icon={isNarrow ? undefined : 'flag'}
        label={t('flags.action')}
        onPress={flagPosition}
        className="grow px-2"
      />
      <Button
        variant="glass"
        size="field"
        icon={isNarrow ? undefined : 'trash'}
        iconColor="trash"
        label={t('map.trash.action')}
        onPress={logTrash}
        className="grow border-outline px-2"
      />
      <Button
        variant="accent"
        size="field"
        icon={isNarrow ? undefined : 'other'}
        label={t('navigation.logFind')}
        onPress={openLogFind}
        className="shrink grow px-2"
      />
    </>
  );
}
