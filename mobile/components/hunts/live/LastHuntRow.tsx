import type { Hunt } from '@furrow/core';
import { useRouter } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GestureResponderEvent } from 'react-native';

import { joinCaption } from '../../../utils/measureFormatters';
import { formatLocalTime } from '../../../utils/timeFormatters';
import { Icon } from '../../ui/Icon';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';

/** A press whose `pageY` grows by more points than this is a `PullToSync` gesture. */
const MAX_PRESS_TRAVEL = 10;

export function LastHuntRow({ hunt }: { hunt: Hunt }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const day = formatLocalTime(hunt.startedAt, hunt.utcOffsetMinutes, 'day');
  const pressStartYRef = useRef(Infinity);

  function handlePressIn({ nativeEvent }: GestureResponderEvent): void {
    pressStartYRef.current = nativeEvent.pageY;
  }

  function handlePress({ nativeEvent }: GestureResponderEvent): void {
    const isPull = nativeEvent.pageY - pressStartYRef.current > MAX_PRESS_TRAVEL;
    if (!isPull) router.navigate(`/hunt/${hunt.id}`);
  }

  return (
    <Pressable
      role="button"
      onPressIn={handlePressIn}
      onPress={handlePress}
      className="mt-1.5 min-h-12 flex-row items-center gap-2 border-t border-divider pl-[18px] pr-4 active:bg-selection"
    >
      <Text variant="footnote">{t('hunts.live.idle.lastHunt')}</Text>
      <Text variant="label" numberOfLines={1} className="flex-1 text-right">
        {joinCaption([day, hunt.siteName])}
      </Text>
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Pressable>
  );
}
