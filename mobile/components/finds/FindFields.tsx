import { hasPosition, type Find } from '@furrow/core';
import * as Clipboard from 'expo-clipboard';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/useRecords';
import { useToast } from '../../hooks/useToast';
import { getHuntTitle } from '../../utils/hunts/huntTitle';
import { formatPosition } from '../../utils/measureFormatters';
import { formatLocalTime } from '../../utils/timeFormatters';
import { DetailRow } from '../ui/DetailRow';
import { IconButton } from '../ui/IconButton';
import { AgeRow } from './AgeRow';

/** One row per field that has a value. */
export function FindFields({ find }: { find: Find }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDepth, formatWeight, formatFindspot } = useFormatters();
  const hunt = useRecord('hunt', find.huntId);
  const { category, estAge, depthCm, weightKg } = find;

  return (
    <View>
      {estAge ? <AgeRow estAge={estAge} category={category} /> : null}
      {depthCm !== null && (
        <DetailRow
          icon="arrow-down-outline"
          iconColor={category}
          label={t('finds.detail.depth')}
          value={formatDepth(depthCm).text}
        />
      )}
      {weightKg !== null && (
        <DetailRow
          icon="scale-outline"
          iconColor={category}
          label={t('finds.detail.weight')}
          value={formatWeight(weightKg).text}
        />
      )}
      <DetailRow
        icon="time-outline"
        iconColor={category}
        label={t('finds.detail.foundAt')}
        value={formatLocalTime(find.createdAt, find.utcOffsetMinutes, 'dateTime')}
        hint={find.source === 'watch' ? t('finds.detail.loggedOnWatch') : undefined}
      />
      {hunt && (
        <DetailRow
          icon="footsteps-outline"
          iconColor={category}
          label={t('finds.detail.hunt')}
          value={getHuntTitle(hunt)}
          onPress={() => router.navigate(`/hunt/${hunt.id}`)}
        />
      )}
      <DetailRow
        icon="location-outline"
        iconColor={category}
        label={t('finds.detail.findspot')}
        value={formatFindspot(find)}
        trailing={hasPosition(find) && <CopyFindspotButton text={formatPosition(find)} />}
      />
    </View>
  );
}

function CopyFindspotButton({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [copyFindspot] = useAsyncAction(
    'copyFindspot',
    async () => {
      await Clipboard.setStringAsync(text);
      showToast({ message: t('finds.detail.findspotCopied') });
    },
    t('finds.detail.copyFailed'),
  );

  return (
    <IconButton
      icon="copy-outline"
      color="secondary"
      label={t('finds.detail.copyFindspot')}
      onPress={copyFindspot}
      className="-mr-3"
    />
  );
}
