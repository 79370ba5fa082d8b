import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

/** Calls `onDismiss` after it is hidden, as iOS does. React Native's own mock never calls it. */
export function FakeModal({ visible, onDismiss, onRequestClose, children }) {
  const reportDismissal = useEffectEvent(() => onDismiss?.());
  useEffect(() => (visible ? () => reportDismissal() : undefined), [visible]);

  if (!visible) return null;
  return (
    <View testID="modal" onRequestClose={onRequestClose}>
      {children}
    </View>
  );
}
