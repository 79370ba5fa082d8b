import { COLORS } from '@furrow/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, Pressable, StyleSheet } from 'react-native';

import { useWearServices } from '../../hooks/useWearServices';
import { FaceLayout } from './FaceLayout';
import { FaceMessage } from './FaceMessage';

const UNLOCK_HOLD_MS = 1200;

export function RainLockFace(): ReactElement {
  const { t } = useTranslation('wear');
  const { unlockInput } = useWearServices().gestureService;
  const [holdProgress] = useState(() => new Animated.Value(0));

  function startHold(): void {
    Animated.timing(holdProgress, {
      toValue: 1,
      duration: UNLOCK_HOLD_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    }).start();
  }

  return (
    <Pressable
      role="button"
      accessibilityActions={[{ name: 'activate', label: t('rainLock.unlock') }]}
      style={StyleSheet.absoluteFill}
      delayLongPress={UNLOCK_HOLD_MS}
      onAccessibilityAction={unlockInput}
      onLongPress={unlockInput}
      onPressIn={startHold}
      onPressOut={() => holdProgress.setValue(0)}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.progress, { transform: [{ scale: holdProgress }] }]}
      />
      <FaceLayout glowTone="info">
        <FaceMessage
          icon="lock-closed"
          tone="info"
          title={t('rainLock.title')}
          hint={t('rainLock.hint')}
        />
      </FaceLayout>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  progress: { borderRadius: '50%', backgroundColor: COLORS.info, opacity: 0.22 },
});
