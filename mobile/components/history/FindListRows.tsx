import { computeTrashTotals, type Find } from '@furrow/core';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSite } from '../../hooks/sites/useSites';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRecord } from '../../hooks/useRecords';
import { useAdapters } from '../../hooks/useServices';
import type { FindReport } from '../../services/compliance/complianceResult';
import { getReportBadge, type ReportBadge } from '../../utils/compliance/reportTexts';
import { formatFindLabel, formatQuantity, getFindTitle } from '../../utils/finds/findTitle';
import { getHuntTitle } from '../../utils/hunts/huntTitle';
import { joinCaption } from '../../utils/measureFormatters';
import { formatLocalTime } from '../../utils/timeFormatters';
import { FindThumbnail } from '../finds/FindThumbnail';
import { mergeClasses } from '../ui/mergeClasses';
import { Pressable } from '../ui/Pressable';
import { StatusPill } from '../ui/StatusPill';
import { Text } from '../ui/Text';

/** "Sat 2 Jan · Long Meadow". The date of an earlier year includes that year. */
export function GroupHeading({ find }: { find: Find }): ReactElement {
  const { clock } = useAdapters();
  const hunt = useRecord('hunt', find.huntId);
  const site = useSite(find.siteId);
  const time = hunt?.startedAt ?? find.createdAt;
  const isThisYear = new Date(time).getFullYear() === new Date(clock.getNowMs()).getFullYear();

  return (
    <Text role="heading" variant="overline" numberOfLines={2} className="pb-1 pt-3">
      {joinCaption([
        formatLocalTime(time, (hunt ?? find).utcOffsetMinutes, isThisYear ? 'day' : 'date'),
        hunt ? getHuntTitle(hunt) : site?.name,
      ])}
    </Text>
  );
}

interface RowFrameProps {
  thumbnail: Pick<Find, 'category' | 'photoKeys'>;
  title: string;
  caption: string;
  onPress: () => void;
  /** Displayed after the text, or below it with large text. */
  children?: ReactNode;
}

function RowFrame({ thumbnail, title, caption, onPress, children }: RowFrameProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={mergeClasses(
        'flex-row gap-3 active:opacity-70',
        isLargeText ? 'py-3' : 'items-center py-1.5',
      )}
    >
      <FindThumbnail find={thumbnail} glyphSize={24} className="h-14 w-14 rounded-2xl" />
      <View className="flex-1">
        <Text variant="bodyBold" numberOfLines={isLargeText ? 3 : 2}>
          {title}
        </Text>
        <Text variant="footnote" numberOfLines={isLargeText ? 3 : 1}>
          {caption}
        </Text>
        {isLargeText && <View className="flex-row flex-wrap items-center gap-x-3">{children}</View>}
      </View>
      {!isLargeText && children}
    </Pressable>
  );
}

interface CompactFindRowProps {
  find: Find;
  getReport: (find: Find) => FindReport | null;
  onPress: (findId: string) => void;
}

export const CompactFindRow = memo(function CompactFindRow({
  find,
  getReport,
  onPress,
}: CompactFindRowProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useAdapters();
  const { formatDepth } = useFormatters();
  const { findNumber, material, estAge, depthCm, needsCompletion } = find;
  const report = getReport(find);
  const badge: ReportBadge | null = needsCompletion
    ? { label: t('finds.toComplete'), tone: 'flag' }
    : report && getReportBadge(find, report, clock.getNowMs());
  const facts = joinCaption([
    material && material !== 'other' && t(`finds.materials.${material}`),
    estAge ?? (depthCm !== null && formatDepth(depthCm).text),
  ]);
  const quantity = formatQuantity(find);

  return (
    <RowFrame
      thumbnail={find}
      title={needsCompletion ? t('history.watchFind') : getFindTitle(find)}
      caption={joinCaption([
        findNumber !== null && formatFindLabel(find),
        facts || formatLocalTime(find.createdAt, find.utcOffsetMinutes, 'time'),
      ])}
      onPress={() => onPress(find.id)}
    >
      {quantity ? (
        <Text variant="bodyBold" color="secondary">
          {quantity}
        </Text>
      ) : null}
      {badge && <StatusPill {...badge} className="max-w-full" />}
    </RowFrame>
  );
});

interface TrashRowProps {
  pieces: readonly Find[];
  huntId: string | null;
  onPress: () => void;
}

export function TrashRow({ pieces, huntId, onPress }: TrashRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeight } = useFormatters();
  const hunt = useRecord('hunt', huntId);
  const { itemCount, weightKg } = computeTrashTotals(pieces, hunt ? [hunt] : []);

  return (
    <RowFrame
      thumbnail={{ category: 'trash', photoKeys: [] }}
      title={t('history.trash.title', { count: itemCount })}
      caption={
        weightKg > 0
          ? t('history.trash.weighed', { weight: formatWeight(weightKg).text })
          : t('history.trash.unweighed')
      }
      onPress={onPress}
    />
  );
}
