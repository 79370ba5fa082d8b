import { COLORS } from '@furrow/theme';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { SettingsSection } from '../../components/more/SettingsSection';
import { OverlayIllustration } from '../../components/overlays/OverlayIllustration';
import { OverlaySwitches } from '../../components/overlays/OverlaySwitches';
import { PortalSteps } from '../../components/overlays/PortalSteps';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useProAccess } from '../../hooks/billing/useProAccess';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRecords } from '../../hooks/useRecords';
import { useAdapters } from '../../hooks/useServices';

const BROWSER_COLORS = { toolbarColor: COLORS.background, controlsColor: COLORS.accent };

export default function PortalScreen(): ReactElement {
  const { t } = useTranslation();
  const { portalUrl } = useAdapters();
  const { hasPro, openPaywall } = useProAccess();
  const hasOverlays = useRecords('overlay').length > 0;
  const [openPortal] = useAsyncAction(
    'openPortal',
    () => openBrowserAsync(portalUrl, BROWSER_COLORS),
    t('overlays.portal.openFailed'),
  );

  return (
    <ScrollScreen
      glowTone="accent"
      header={<ScreenHeader title={t('overlays.portal.title')} />}
      footer={<Button icon="open-outline" label={t('overlays.portal.open')} onPress={openPortal} />}
    >
      <OverlayIllustration />
      <View className="gap-1">
        <Text role="heading" variant="title">
          {t('overlays.portal.heading')}
        </Text>
        <Text color="secondary">{t('overlays.portal.introduction')}</Text>
      </View>
      {!hasPro && (
        <Button
          variant="accent"
          icon="sparkles"
          label={t('overlays.portal.unlock')}
          onPress={openPaywall}
        />
      )}
      {hasOverlays && (
        <SettingsSection title={t('overlays.portal.listTitle')}>
          <OverlaySwitches />
        </SettingsSection>
      )}
      <SettingsSection title={t('overlays.portal.stepsTitle')}>
        <PortalSteps />
      </SettingsSection>
    </ScrollScreen>
  );
}
