import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFlagAction } from '../../../hooks/flags/useFlagAction';
import { useMapLayout } from '../../../hooks/map/live/useMapLayout';
import { playHaptic } from '../../../utils/haptics';
import { Button } from '../../ui/Button';

export function HuntActions({ huntId }: { huntId: string }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { hasActionIcons } = useMapLayout();
  const flagPosition = useFlagAction(huntId);

  function openLogFind(): void {
    playHaptic('impact');
    router.navigate('/log-find');
  }

  return (
    <>
      <Button
        variant="flag"
        size="field"
        icon={hasActionIcons ? 'flag' : undefined}
        label={t('hunts.live.flag.action')}
        onPress={flagPosition}
        className="grow"
      />
      <Button
        variant="accent"
        size="field"
        icon={hasActionIcons ? 'other' : undefined}
        label={t('navigation.logFind')}
        onPress={openLogFind}
        className="shrink grow-[2.6]"
      />
    </>
  );
}
