import { SPACING } from '@furrow/theme';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPRINGS } from '../../constants/motion';
import { useToast } from '../../hooks/useToast';
import type { Toast } from '../../store/toastStore';
import { Button } from './Button';
import { GlassSurface } from './GlassSurface';
import { Icon } from './Icon';
import { Text } from './Text';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
const DETAIL_DURATION_MS = 12_000;

const KIND_ICONS = {
  success: { name: 'checkmark-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'error' },
  info: { name: 'information-circle', color: 'info' },
  flag: { name: 'flag', color: 'flag' },
} as const;

function getDurationMs({ kind = 'success', action, detail }: Toast): number {
  if (detail) return DETAIL_DURATION_MS;
  return kind === 'success' && !action ? SHORT_DURATION_MS : LONG_DURATION_MS;
}

export function ToastCard({ toast }: { toast: Toast }): ReactElement {
  const { id, message, kind = 'success', action, detail } = toast;
  const { dismissToast } = useToast();
  const top = useSafeAreaInsets().top + SPACING.sm;
  const entryProgress = useSharedValue(0);
  const durationMs = getDurationMs(toast);

  useEffect(() => {
    entryProgress.set(withSpring(1, SPRINGS.slide));
    AccessibilityInfo.announceForAccessibility(detail ? `${message}. ${detail.title}` : message);
    const timeoutId = setTimeout(() => dismissToast(id), durationMs);
    return () => clearTimeout(timeoutId);
  }, [detail, dismissToast, durationMs, entryProgress, id, message]);

  const entryStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (entryProgress.get() - 1) * SPACING.xl }],
  }));

  function dismissAndRun(onPress: () => void): void {
    dismissToast(id);
    onPress();
  }

  return (
    <Animated.View
      style={[{ position: 'absolute', top, left: SPACING.md, right: SPACING.md }, entryStyle]}
    >
      <GlassSurface className="bg-surface">
        <View className="flex-row items-center pr-1.5">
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
              onPress={() => dismissAndRun(action.onPress)}
            />
          )}
        </View>
        {detail && (
          <Pressable
            role="button"
            onPress={() => dismissAndRun(detail.onPress)}
            className="flex-row gap-3 border-t border-divider pb-4 pl-4 pr-3 pt-3 active:opacity-70"
          >
            <Icon name="information-circle-outline" size={22} color="warning" />
            <View className="flex-1">
              <Text variant="bodyBold">{detail.title}</Text>
              <Text variant="footnote" numberOfLines={5}>
                {detail.message}
              </Text>
            </View>
            <View className="justify-center">
              <Icon name="chevron-forward" size={18} color="secondary" />
            </View>
          </Pressable>
        )}
      </GlassSurface>
    </Animated.View>
  );
}
