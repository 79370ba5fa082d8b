import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { usePreferences } from '../../hooks/usePreferences';
import { useAccount } from '../../hooks/useServices';
import { OTHER_REGION_ID } from '../../services/compliance/complianceResult';
import { SettingsRow } from '../ui/SettingsRow';

export function RegionRow(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { regions } = useStore(useAccount().complianceService.store);
  const { region: regionId } = usePreferences();

  function getRegionName(): string | undefined {
    if (regionId === null) return t('compliance.picker.notSet');
    if (regionId === OTHER_REGION_ID) return t('compliance.picker.other');
    return regions?.find(({ id }) => id === regionId)?.name;
  }

  return (
    <SettingsRow
      icon="shield-checkmark-outline"
      label={t('compliance.title')}
      value={getRegionName()}
      onPress={() => router.navigate('/region')}
    />
  );
}
