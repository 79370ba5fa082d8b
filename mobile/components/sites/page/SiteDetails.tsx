import { computeTrashTotals, type SiteSummary } from '@furrow/core';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSitePermission } from '../../../hooks/sites/useSitePermission';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinCaption } from '../../../utils/measureFormatters';
import {
  describePermissionState,
  getPermissionTitle,
} from '../../../utils/permissions/permissionTexts';
import { DetailRow } from '../../ui/DetailRow';
import { SectionHeading } from '../../ui/SectionHeading';
import { Text } from '../../ui/Text';
import { SitePermissionSheet } from './SitePermissionSheet';

export function SiteDetails({ summary }: { summary: SiteSummary }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatWeight } = useFormatters();
  const { site, visits, finds } = summary;
  const entry = useSitePermission(site);
  const [isLinking, setIsLinking] = useState(false);
  const { itemCount, weightKg } = computeTrashTotals(finds, visits);
  const trashCaption = joinCaption([
    itemCount > 0 && t('progress.eco.itemCount', { count: itemCount }),
    weightKg > 0 && formatWeight(weightKg).text,
  ]);
  const permissionProps = entry
    ? {
        value: entry.permission.ownerName || getPermissionTitle(entry.permission),
        hint: describePermissionState(entry),
        onPress: () => router.push(`/permissions/${entry.permission.id}`),
      }
    : { value: t('sites.permission.create'), onPress: () => setIsLinking(true) };

  return (
    <View>
      <DetailRow
        icon="document-text-outline"
        label={t('sites.permission.title')}
        {...permissionProps}
      />
      {trashCaption ? (
        <DetailRow icon="leaf-outline" label={t('sites.page.trash')} value={trashCaption} />
      ) : null}
      {site.notes ? (
        <View className="gap-1 pt-4">
          <SectionHeading title={t('hunts.form.notes')} />
          <Text selectable variant="footnote" color="foreground">
            {site.notes}
          </Text>
        </View>
      ) : null}
      {isLinking && <SitePermissionSheet site={site} onClose={() => setIsLinking(false)} />}
    </View>
  );
}
