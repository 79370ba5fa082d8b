import type { GlyphName } from '@furrow/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import type { Findspot } from '../../../services/finds/findspot';
import { getLocationProblem } from '../../../services/location/locationProblem';
import { Notice } from '../../ui/Notice';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { FindspotMap } from '../FindspotMap';

interface FindspotFieldProps {
  findspot: Findspot | null;
  glyph: GlyphName;
  huntId: string | null;
  isWaitingForFix: boolean;
  onPress: () => void;
}

export function FindspotField({
  findspot,
  glyph,
  huntId,
  isWaitingForFix,
  onPress,
}: FindspotFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatFindspot } = useFormatters();
  if (!findspot)
    return <MissingFindspotNotice isWaitingForFix={isWaitingForFix} onPress={onPress} />;

  return (
    <Pressable
      role="button"
      aria-label={`${t('finds.pin.move')}: ${formatFindspot(findspot)}`}
      onPress={() => onPress()}
      className="active:opacity-80"
    >
      <FindspotMap position={findspot} glyph={glyph} huntId={huntId}>
        <Text variant="label" className="shrink">
          {formatFindspot(findspot)}
        </Text>
        <Text variant="labelBold">{t('finds.pin.move')}</Text>
      </FindspotMap>
    </Pressable>
  );
}

function MissingFindspotNotice({
  isWaitingForFix,
  onPress,
}: Pick<FindspotFieldProps, 'isWaitingForFix' | 'onPress'>): ReactElement {
  const { t } = useTranslation();
  const access = useStore(useServices().locationService.store, (location) => location.access);
  const fixStatus = isWaitingForFix ? 'locating' : 'noFix';
  const status = access && getLocationProblem(access) ? 'noAccess' : fixStatus;

  return (
    <Notice
      tone={status === 'locating' ? 'info' : 'warning'}
      icon={status === 'locating' ? 'locate-outline' : 'location-outline'}
      title={t(`finds.form.findspot.${status}.title`)}
      message={t(`finds.form.findspot.${status}.message`)}
      action={{ label: t('finds.pin.place'), onPress }}
    />
  );
}
