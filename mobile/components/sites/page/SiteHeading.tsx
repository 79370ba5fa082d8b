import type { Site } from '@furrow/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PERMISSION_STATUS_STYLES } from '../../../constants/permissionStatus';
import { useSitePermission } from '../../../hooks/sites/useSitePermission';
import { describeSitePermission } from '../../../utils/sites/siteTexts';
import { StatusLabel } from '../../ui/StatusLabel';
import { Text } from '../../ui/Text';

const MAX_LARGE_NAME_LENGTH = 24;

interface SiteHeadingProps {
  site: Site;
  /** Displayed beside the name. */
  children: ReactNode;
}

export function SiteHeading({ site, children }: SiteHeadingProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 gap-0.5">
        <PermissionLabel site={site} />
        <Text
          role="heading"
          variant={site.name.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'largeTitle'}
        >
          {site.name}
        </Text>
      </View>
      {children}
    </View>
  );
}

function PermissionLabel({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const entry = useSitePermission(site);
  if (!entry) {
    return (
      <StatusLabel
        icon="help-circle-outline"
        color="secondary"
        label={t('sites.permission.none')}
      />
    );
  }
  const label = describeSitePermission(entry);
  if (entry.state === 'granted')
    return <StatusLabel icon="checkmark-circle" color="success" label={label} />;
  const icon =
    entry.status === 'granted' ? 'time-outline' : PERMISSION_STATUS_STYLES[entry.status].icon;
  return <StatusLabel icon={icon} color="warning" label={label} />;
}
