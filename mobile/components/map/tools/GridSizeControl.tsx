import { GRID_SIZES_M } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMapSettings } from '../../../hooks/map/useMapSettings';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAccount } from '../../../hooks/useServices';
import { SegmentedControl } from '../../ui/SegmentedControl';

export function GridSizeControl(): ReactElement {
  const { t } = useTranslation();
  const { mapSettingsService } = useAccount();
  const { formatDistance } = useFormatters();
  const settings = useMapSettings();
  const [updateSettings] = useAsyncAction('updateMapSettings', mapSettingsService.updateSettings);
  const options = GRID_SIZES_M.map((sizeM) => ({
    value: sizeM,
    label: formatDistance(sizeM).text,
  }));

  return (
    <SegmentedControl
      accessibilityLabel={t('map.tools.grid.sizeLabel')}
      options={options}
      value={settings.gridSizeM}
      onChange={(gridSizeM) => void updateSettings({ gridSizeM })}
    />
  );
}
