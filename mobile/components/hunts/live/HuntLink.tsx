import { useRouter } from 'expo-router';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { GestureResponderEvent } from 'react-native';

import { Pressable } from '../../ui/Pressable';

/** A press whose `pageY` grows by more points than this is a `PullToSync` gesture. */
const MAX_PRESS_TRAVEL = 10;

interface HuntLinkProps {
  huntId: string;
  className: string;
  children: ReactNode;
}

/** The last row of `MapCard`, which opens Hunt Detail. */
export function HuntLink({ huntId, className, children }: HuntLinkProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const pressStartYRef = useRef(Infinity);

  function handlePressIn({ nativeEvent }: GestureResponderEvent): void {
    pressStartYRef.current = nativeEvent.pageY;
  }

  function handlePress({ nativeEvent }: GestureResponderEvent): void {
    const isPull = nativeEvent.pageY - pressStartYRef.current > MAX_PRESS_TRAVEL;
    if (!isPull) router.navigate(`/hunt/${huntId}`);
  }

  return (
    <Pressable
      role="button"
      accessibilityHint={t('hunts.live.card.linkHint')}
      onPressIn={handlePressIn}
      onPress={handlePress}
      className={`active:bg-selection ${className}`}
    >
      {children}
    </Pressable>
  );
}
