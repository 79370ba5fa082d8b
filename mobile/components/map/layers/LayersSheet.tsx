import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMapSettings } from '../../../hooks/map/useMapSettings';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAccount } from '../../../hooks/useServices';
import { OverlayLayersSection } from '../../overlays/OverlayLayersSection';
import type { ModalProps } from '../../ui/ModalFrame';
import { SectionHeading } from '../../ui/SectionHeading';
import { Sheet } from '../../ui/Sheet';
import { SwitchRow } from '../../ui/SwitchRow';
import { ProToolsSection } from '../tools/ProToolsSection';
import { BaseStylePicker } from './BaseStylePicker';

export function LayersSheet(sheetProps: Pick<ModalProps, 'isVisible' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const { mapSettingsService } = useAccount();
  const settings = useMapSettings();
  const [updateSettings] = useAsyncAction('updateMapSettings', mapSettingsService.updateSettings);

  return (
    <Sheet {...sheetProps} title={t('hunts.live.layers.title')}>
      <BaseStylePicker />
      <View className="gap-2">
        <SectionHeading title={t('hunts.live.layers.overlays')} />
        <SwitchRow
          icon="footsteps-outline"
          label={t('hunts.live.layers.earlierHunts')}
          hint={t('hunts.live.layers.earlierHuntsHint')}
          isOn={settings.areEarlierHuntsVisible}
          onChange={(areEarlierHuntsVisible) => void updateSettings({ areEarlierHuntsVisible })}
        />
        <SwitchRow
          icon="trash"
          label={t('map.trash.layer')}
          hint={t('map.trash.layerHint')}
          isOn={settings.isTrashVisible}
          onChange={(isTrashVisible) => void updateSettings({ isTrashVisible })}
        />
        <SwitchRow
          icon="document-text-outline"
          label={t('permissions.layer.label')}
          hint={t('permissions.layer.hint')}
          isOn={settings.arePermissionsVisible}
          onChange={(arePermissionsVisible) => void updateSettings({ arePermissionsVisible })}
        />
      </View>
      <ProToolsSection onNavigate={sheetProps.onClose} />
      <OverlayLayersSection onClose={sheetProps.onClose} />
    </Sheet>
  );
}
