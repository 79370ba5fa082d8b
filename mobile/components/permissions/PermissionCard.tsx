import { getBoundaryAreaM2 } from '@furrow/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PERMISSION_STATUS_STYLES } from '../../constants/permissionStatus';
import { useFormatters } from '../../hooks/useFormatters';
import { joinCaption } from '../../utils/measureFormatters';
import type { PermissionEntry } from '../../utils/permissions/permissionList';
import {
  describePermissionState,
  formatFieldCount,
  getPermissionTitle,
} from '../../utils/permissions/permissionTexts';
import { ThumbnailCard } from '../layout/ThumbnailCard';
import { Text } from '../ui/Text';
import { BoundaryThumbnail } from './BoundaryThumbnail';
import { PermissionStatusPill } from './PermissionStatusPill';

const NO_BREAK_SPACE = '\u00a0';

export function PermissionCard({ entry }: { entry: PermissionEntry }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatArea } = useFormatters();
  const { permission, status } = entry;
  const { boundary, ownerName } = permission;
  const { tone } = PERMISSION_STATUS_STYLES[status];
  const title = getPermissionTitle(permission);
  const area = boundary && formatArea(getBoundaryAreaM2(boundary)).text;
  const fieldCount = boundary && formatFieldCount(boundary);
  const caption = joinCaption([
    describePermissionState(entry),
    ...[fieldCount, area].map((text) => text?.replace(' ', NO_BREAK_SPACE)),
  ]);
  const labelParts = [title, t(`permissions.status.${status}`), ownerName, caption];

  return (
    <ThumbnailCard
      tone={tone}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/permissions/${permission.id}`)}
      thumbnail={<BoundaryThumbnail boundary={boundary} tone={tone} />}
    >
      <View className="gap-1.5">
        <PermissionStatusPill status={status} />
        <Text variant="heading" numberOfLines={3}>
          {title}
        </Text>
      </View>
      <View>
        <Text variant="labelBold" numberOfLines={2}>
          {ownerName}
        </Text>
        <Text variant="footnote" color="foreground">
          {caption}
        </Text>
      </View>
    </ThumbnailCard>
  );
}
