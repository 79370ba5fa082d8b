import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPRINGS } from '../../constants/motion';
import { SPACING } from '../../constants/theme';
import { useToast } from '../../hooks/useToast';
import type { Toast } from '../../store/toastStore';
import { Button } from './Button';
import { GlassSurface } from './GlassSurface';
import { Icon } from './Icon';
import { Text } from './Text';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

const KIND_ICONS = {
  success: { name: 'checkmark-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'error' },
  info: { name: 'information-circle', color: 'info' },
  flag: { name: 'flag', color: 'flag' },
} as const;

export function ToastCard({ toast }: { toast: Toast }): ReactElement {
  const { id, message, kind = 'success', action } = toast;
  const { dismissToast } = useToast();
  const top = useSafeAreaInsets().top + SPACING.sm;
  const entryProgress = useSharedValue(0);
  const durationMs = kind === 'success' && !action ? SHORT_DURATION_MS : LONG_DURATION_MS;

  useEffect(() => {
    entryProgress.set(withSpring(1, SPRINGS.slide));
    AccessibilityInfo.announceForAccessibility(message);
    const timeoutId = setTimeout(() => dismissToast(id), durationMs);
    return () => clearTimeout(timeoutId);
  }, [dismissToast, durationMs, entryProgress, id, message]);

  const entryStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (entryProgress.get() - 1) * SPACING.xl }],
  }));

  function handleActionPress(): void {
    dismissToast(id);
    action?.onPress();
  }

  return (
    <Animated.View
      style={[{ position: 'absolute', top, left: SPACING.md, right: SPACING.md }, entryStyle]}
    >
      <GlassSurface className="flex-row items-center bg-surface pr-1.5">
        <Pressable
          role="alert"
          onPress={() => dismissToast(id)}
          className="min-h-[60px] flex-1 flex-row items-center gap-3 py-3 pl-4 pr-2 active:opacity-70"
        >
          <Icon {...KIND_ICONS[kind]} size={22} />
          <Text variant="label" className="flex-1">
            {message}
          </Text>
        </Pressable>
        {action && (
          <Button
            label={action.label}
            variant="secondary"
            size="compact"
            onPress={handleActionPress}
          />
        )}
      </GlassSurface>
    </Animated.View>
  );
}
