import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccount } from '../../hooks/useServices';
import { Chip } from '../ui/Chip';
import { SectionHeading } from '../ui/SectionHeading';

interface RecentSitesProps {
  siteName: string;
  onSelect: (siteName: string) => void;
}

export function RecentSites({ siteName, onSelect }: RecentSitesProps): ReactElement | null {
  const { t } = useTranslation();
  const { huntService } = useAccount();
  // Read once per opening of the sheet, so that the new hunt does not reorder the chips.
  const [recentNames] = useState(huntService.getRecentSiteNames);
  if (recentNames.length === 0) return null;

  return (
    <View className="gap-1">
      <SectionHeading title={t('hunts.live.start.recentSites')} />
      <View
        role="radiogroup"
        aria-label={t('hunts.live.start.recentSites')}
        className="flex-row flex-wrap gap-x-2"
      >
        {recentNames.map((name) => (
          <Chip
            key={name}
            label={name}
            isSelected={name === siteName}
            onPress={() => onSelect(name)}
          />
        ))}
      </View>
    </View>
  );
}
