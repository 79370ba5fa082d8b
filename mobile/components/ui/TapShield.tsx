import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useTapGuard } from '../../hooks/useTapGuard';
import { DOUBLE_TAP_SLOP } from '../../store/tapGuardStore';

/**
 * A transparent square over `firstTap`. It takes the second tap from views that are not a
 * `Pressable`, such as a map on which that tap would move a pin.
 */
export function TapShield(): ReactElement | null {
  const tap = useStore(useTapGuard(), (state) => (state.isShieldActive ? state.firstTap : null));
  if (!tap) return null;

  return (
    <View
      aria-hidden
      collapsable={false}
      style={{
        position: 'absolute',
        left: tap.pageX - DOUBLE_TAP_SLOP,
        top: tap.pageY - DOUBLE_TAP_SLOP,
        width: 2 * DOUBLE_TAP_SLOP,
        height: 2 * DOUBLE_TAP_SLOP,
      }}
    />
  );
}
