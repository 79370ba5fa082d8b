import type { Find } from '@furrow/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../../hooks/useFormatters';
import { useModalFlow } from '../../../hooks/useModalFlow';
import { formatFindLabel, getFindTitle } from '../../../utils/finds/findTitle';
import { joinCaption } from '../../../utils/measureFormatters';
import { formatLocalTime } from '../../../utils/timeFormatters';
import { FindThumbnail } from '../../finds/FindThumbnail';
import { Button } from '../../ui/Button';
import { DetailRow } from '../../ui/DetailRow';
import { Sheet } from '../../ui/Sheet';
import { StatusPill } from '../../ui/StatusPill';
import { Text } from '../../ui/Text';

interface FindSheetProps {
  find: Find;
  onClose: () => void;
}

export function FindSheet({ find, onClose }: FindSheetProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDepth, formatFindspot } = useFormatters();
  const { getModalProps, endFlow } = useModalFlow('details', onClose);
  const facts = joinCaption([
    find.estAge,
    find.depthCm !== null && t('finds.deep', { depth: formatDepth(find.depthCm).text }),
    find.source === 'watch' && t('finds.fromWatch'),
  ]);

  return (
    <Sheet
      {...getModalProps('details')}
      title={getFindTitle(find)}
      subtitle={formatLocalTime(find.createdAt, find.utcOffsetMinutes, 'dateTime')}
      onClose={() => endFlow()}
      footer={
        <Button
          label={t('hunts.markers.viewFind')}
          onPress={() => endFlow(() => router.push(`/find/${find.id}`))}
        />
      }
    >
      <View className="flex-row items-center gap-4">
        <FindThumbnail find={find} glyphSize={48} className="h-28 w-28 rounded-tile" />
        <View className="flex-1 gap-1">
          <StatusPill
            label={t(`finds.categories.singular.${find.category}`)}
            tone={find.category}
            className="mb-1"
          />
          <Text variant="bodyBold">{formatFindLabel(find)}</Text>
          {facts ? <Text variant="footnote">{facts}</Text> : null}
        </View>
      </View>
      {find.notes ? (
        <Text numberOfLines={3} className="text-secondary">
          {find.notes}
        </Text>
      ) : null}
      <DetailRow
        icon="location-outline"
        iconColor={find.category}
        label={t('finds.detail.findspot')}
        value={formatFindspot(find)}
      />
    </Sheet>
  );
}
