import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { SettingsSection } from '../more/SettingsSection';
import { SwitchRow } from '../ui/SwitchRow';

export function WatchSettings(): ReactElement {
  const { t } = useTranslation();
  const { settingsService } = useServices().watchService;
  const settings = useStore(settingsService.store);
  const [updateSettings] = useAsyncAction('updateWatchSettings', settingsService.updateSettings);

  return (
    <SettingsSection title={t('watch.settings.title')}>
      <SwitchRow
        icon="snow-outline"
        label={t('watch.settings.gloves')}
        hint={t('watch.settings.glovesHint')}
        isOn={settings.isGlovesEnabled}
        onChange={(isGlovesEnabled) => updateSettings({ isGlovesEnabled })}
      />
      <SwitchRow
        icon="pulse-outline"
        label={t('watch.settings.haptics')}
        hint={t('watch.settings.hapticsHint')}
        isOn={settings.isHapticsEnabled}
        onChange={(isHapticsEnabled) => updateSettings({ isHapticsEnabled })}
      />
      {/* An Android phone cannot pair with an Apple Watch. */}
      {Platform.OS !== 'android' && (
        <SwitchRow
          icon="hand-left-outline"
          label={t('watch.settings.pinch')}
          hint={t('watch.settings.pinchHint')}
          isOn={settings.isPinchEnabled}
          onChange={(isPinchEnabled) => updateSettings({ isPinchEnabled })}
        />
      )}
    </SettingsSection>
  );
}
