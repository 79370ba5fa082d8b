import { useEffect, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { SPRINGS } from '../../constants/motion';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useToast, useVisibleToast } from '../../hooks/useToast';
import type { Toast } from '../../store/toastStore';
import { Button } from './Button';
import { GlassSurface } from './GlassSurface';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const ENTRY_SCALE = 0.92;

const KIND_ICONS = {
  success: { name: 'checkmark-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'error' },
  info: { name: 'information-circle', color: 'info' },
  flag: { name: 'flag', color: 'flag' },
} as const;

/**
 * Shows the toast while the enclosing screen or modal is in front. `Screen`, `Sheet` and
 * `ConfirmDialog` include one. A full-screen map positions its own where it has no control.
 */
export function ToastSlot(
  viewProps: Pick<ViewProps, 'className' | 'style' | 'onLayout'>,
): ReactElement | null {
  const toast = useVisibleToast();
  if (!toast) return null;

  return (
    <View key={toast.id} {...viewProps}>
      <ToastCard toast={toast} />
    </View>
  );
}

function ToastCard({ toast }: { toast: Toast }): ReactElement {
  const { id, message, kind = 'success', action, detail, suggestion } = toast;
  const { dismissToast } = useToast();
  const isLargeText = useIsLargeText();
  const scale = useSharedValue(ENTRY_SCALE);
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => scale.set(withSpring(1, SPRINGS.slide)), [scale]);

  function dismissAndRun(onPress: () => void): void {
    dismissToast(id);
    onPress();
  }

  return (
    <Animated.View testID="toast" style={entryStyle}>
      <GlassSurface className="bg-surface">
        {/* An action that would leave the message under half of the row moves below it. */}
        <View className="flex-row flex-wrap items-center justify-end pr-1.5">
          <Pressable
            role="alert"
            onPress={() => dismissToast(id)}
            className="min-h-[60px] grow basis-1/2 flex-row items-center gap-3 py-3 pl-4 pr-2 active:opacity-70"
          >
            {!isLargeText && <Icon {...KIND_ICONS[kind]} size={22} />}
            <Text
              variant="label"
              color={isLargeText && kind === 'error' ? 'error' : 'foreground'}
              className="flex-1"
            >
              {message}
            </Text>
          </Pressable>
          {action && (
            <Button
              label={action.label}
              variant="secondary"
              size="compact"
              onPress={() => dismissAndRun(action.onPress)}
              className="my-1.5"
            />
          )}
        </View>
        {detail && (
          <Pressable
            role="button"
            onPress={() => dismissAndRun(detail.onPress)}
            className="flex-row gap-3 border-t border-divider pb-4 pl-4 pr-3 pt-3 active:opacity-70"
          >
            {isLargeText ? (
              <Text variant="labelBold" color="warning" className="flex-1">
                {detail.title}
              </Text>
            ) : (
              <>
                <Icon name="information-circle-outline" size={22} color="warning" />
                <View className="flex-1">
                  <Text variant="bodyBold">{detail.title}</Text>
                  <Text variant="footnote" numberOfLines={5}>
                    {detail.message}
                  </Text>
                </View>
              </>
            )}
            <View className="justify-center">
              <Icon name="chevron-forward" size={18} color="secondary" />
            </View>
          </Pressable>
        )}
        {suggestion && (
          <Pressable
            role="button"
            onPress={() => dismissAndRun(suggestion.onPress)}
            className="min-h-12 flex-row items-center gap-3 border-t border-divider py-2 pl-4 pr-3 active:opacity-70"
          >
            {!isLargeText && <Icon name="play-circle-outline" size={22} color="accent" />}
            <Text variant="labelBold" className="flex-1">
              {suggestion.label}
            </Text>
            <Icon name="chevron-forward" size={18} color="secondary" />
          </Pressable>
        )}
      </GlassSurface>
    </Animated.View>
  );
}
