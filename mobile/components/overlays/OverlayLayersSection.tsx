import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useProAccess } from '../../hooks/billing/useProAccess';
import { ProBadge } from '../billing/ProBadge';
import { SectionHeading } from '../ui/SectionHeading';
import { SettingsRow } from '../ui/SettingsRow';
import { OverlaySwitches } from './OverlaySwitches';

/** A section of the layers sheet, which `onClose` closes. */
export function OverlayLayersSection({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { hasPro } = useProAccess();

  function openPortalScreen(): void {
    onClose();
    router.navigate('/portal');
  }

  return (
    <View className="gap-2">
      <SectionHeading title={t('overlays.title')} />
      <OverlaySwitches />
      <SettingsRow
        icon="add-circle-outline"
        label={t('overlays.add')}
        hint={t('overlays.addHint')}
        trailing={!hasPro && <ProBadge />}
        onPress={openPortalScreen}
      />
    </View>
  );
}
