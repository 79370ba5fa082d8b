import { hasPosition, type Flag } from '@furrow/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFlagCaption } from '../../hooks/flags/useFlagCaption';
import { isFind, type HuntEvent } from '../../utils/hunts/huntEvents';
import { joinCaption } from '../../utils/measureFormatters';
import { FindRow } from '../finds/FindRow';
import { GlowingGlyph } from '../finds/GlowingGlyph';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

interface EventRowProps {
  event: HuntEvent;
  onPress: () => void;
}

export function EventRow({ event, onPress }: EventRowProps): ReactElement {
  if (isFind(event)) return <FindRow find={event} onPress={onPress} />;
  return <FlagRow flag={event} onPress={onPress} />;
}

function FlagRow({ flag, onPress }: { flag: Flag; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const caption = useFlagCaption(flag, 'time');
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="flex-row items-center gap-3 rounded-row bg-surface p-2 pr-3 active:opacity-70"
    >
      <View className="h-12 w-12 overflow-hidden rounded-xl">
        <GlowingGlyph name="flag" size={22} />
      </View>
      <View className="flex-1">
        <Text variant="bodyBold">{t('flags.title', { flagNumber: flag.flagNumber })}</Text>
        <Text variant="caption" numberOfLines={2}>
          {joinCaption([
            caption,
            flag.outcome && t(`flags.outcomes.${flag.outcome}.status`),
            !hasPosition(flag) && t('finds.noPosition'),
            flag.note,
          ])}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Pressable>
  );
}
