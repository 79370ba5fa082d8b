import { UNIT_SYSTEMS, type UnitSystem } from '@furrow/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePreferences } from '../../hooks/usePreferences';
import { useAccount } from '../../hooks/useServices';
import { OptionList } from '../ui/OptionList';
import { SettingsRow } from '../ui/SettingsRow';
import { Sheet } from '../ui/Sheet';

export function UnitsRow(): ReactElement {
  const { t } = useTranslation();
  const { preferencesService } = useAccount();
  const { unitSystem } = usePreferences();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [selectUnitSystem] = useAsyncAction('selectUnitSystem', async (value: UnitSystem) => {
    await preferencesService.updatePreferences({ unitSystem: value });
    setIsSheetVisible(false);
  });
  const options = UNIT_SYSTEMS.map((value) => ({
    value,
    label: t(`more.units.names.${value}`),
    hint: t(`more.units.examples.${value}`),
  }));

  return (
    <>
      <SettingsRow
        icon="speedometer-outline"
        label={t('more.units.title')}
        value={t(`more.units.names.${unitSystem}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        title={t('more.units.title')}
        subtitle={t('more.units.subtitle')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <OptionList
          options={options}
          value={unitSystem}
          onChange={selectUnitSystem}
          accessibilityLabel={t('more.units.title')}
        />
      </Sheet>
    </>
  );
}
