import { hasPosition, type Find, type FindCategory } from '@furrow/core';
import * as Clipboard from 'expo-clipboard';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOriginName } from '../../hooks/finds/useOriginName';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/useRecords';
import { useToast } from '../../hooks/useToast';
import { formatPosition, joinCaption } from '../../utils/measureFormatters';
import { formatLocalTime } from '../../utils/timeFormatters';
import { DetailRow } from '../ui/DetailRow';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { AgeRow } from './AgeRow';

interface Fact {
  icon: IconName;
  label: string;
  value: string | null;
}

/** Only the fields that have a value are displayed. */
export function FindFields({ find }: { find: Find }): ReactElement {
  const { t } = useTranslation();
  const { formatDepth, formatWeight, formatFindspot } = useFormatters();
  const { category, material, estAge, depthCm, weightKg, detectorReading } = find;

  return (
    <View>
      <FactPairRow
        category={category}
        pairLabel={t('finds.detail.materialAndWeight')}
        facts={[
          {
            icon: 'diamond-outline',
            label: t('finds.form.labels.material'),
            value: material && t(`finds.materials.${material}`),
          },
          {
            icon: 'scale-outline',
            label: t('finds.detail.weight'),
            value: weightKg === null ? null : formatWeight(weightKg).text,
          },
        ]}
      />
      {estAge ? <AgeRow estAge={estAge} category={category} /> : null}
      <FactPairRow
        category={category}
        pairLabel={t('finds.detail.depthAndSignal')}
        facts={[
          {
            icon: 'arrow-down-outline',
            label: t('finds.detail.depth'),
            value: depthCm === null ? null : formatDepth(depthCm).text,
          },
          {
            icon: 'pulse-outline',
            label: t('finds.detail.signal'),
            value: detectorReading && t('finds.detail.targetId', { detectorReading }),
          },
        ]}
      />
      <OriginRow find={find} />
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

interface FactPairRowProps {
  category: FindCategory;
  /** The label when both `facts` have a value. */
  pairLabel: string;
  facts: [Fact, Fact];
}

function FactPairRow({ category, pairLabel, facts }: FactPairRowProps): ReactElement | null {
  const [first, second] = facts.filter(({ value }) => value);
  if (!first) return null;
  return (
    <DetailRow
      icon={first.icon}
      iconColor={category}
      label={second ? pairLabel : first.label}
      value={joinCaption([first.value, second?.value])}
    />
  );
}

function OriginRow({ find }: { find: Find }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const hunt = useRecord('hunt', find.huntId);
  const originName = useOriginName(find);
  const dateTime = formatLocalTime(find.createdAt, find.utcOffsetMinutes, 'dateTime');

  return (
    <DetailRow
      icon={hunt ? 'footsteps-outline' : 'time-outline'}
      iconColor={find.category}
      label={originName ? dateTime : t('finds.detail.foundAt')}
      value={originName ?? dateTime}
      hint={find.source === 'watch' ? t('finds.detail.loggedOnWatch') : undefined}
      onPress={hunt && (() => router.navigate(`/hunt/${hunt.id}`))}
    />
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
