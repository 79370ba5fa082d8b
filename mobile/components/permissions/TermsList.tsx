import { getBoundaryAreaM2, getBoundaryCenter, type Permission } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { formatPosition, joinCaption } from '../../utils/measureFormatters';
import { describePeriod, formatFieldCount } from '../../utils/permissions/permissionTexts';
import { DetailRow } from '../ui/DetailRow';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';

/** Omits the terms that a draft does not have yet. */
export function TermsList({ permission }: { permission: Permission }): ReactElement {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const { boundary, conditions, ownerContact, ownerName, requesterName } = permission;

  return (
    <View>
      {ownerName ? (
        <DetailRow
          icon="home-outline"
          label={t('permissions.form.ownerName')}
          value={ownerName}
          hint={ownerContact}
        />
      ) : null}
      {requesterName ? (
        <DetailRow
          icon="person-outline"
          label={t('permissions.detail.requester')}
          value={requesterName}
        />
      ) : null}
      {permission.validFrom ? (
        <DetailRow
          icon="calendar-outline"
          label={t('permissions.detail.dates')}
          value={describePeriod(permission)}
        />
      ) : null}
      {boundary && (
        <DetailRow
          icon="location-outline"
          label={t('permissions.detail.area')}
          value={joinCaption([
            formatFieldCount(boundary),
            formatArea(getBoundaryAreaM2(boundary)).text,
            formatPosition(getBoundaryCenter(boundary)),
          ])}
        />
      )}
      {conditions ? (
        <View className="gap-1.5 pt-4">
          <SectionHeading variant="heading" title={t('permissions.form.conditions')} />
          <Text selectable>{conditions}</Text>
        </View>
      ) : null}
    </View>
  );
}
