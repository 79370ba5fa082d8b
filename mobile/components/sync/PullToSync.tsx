import { COLORS } from '@furrow/theme';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { usePullToSync } from '../../hooks/sync/usePullToSync';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Pull-to-refresh for content that does not scroll. The pull reveals a strip below it. */
export function PullToSync({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const { gesture, phase, stripHeight } = usePullToSync();
  const stripStyle = useAnimatedStyle(() => ({ height: stripHeight.get(), overflow: 'hidden' }));
  const color = phase === 'pull' ? 'secondary' : 'accent';

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        {children}
        <Animated.View style={stripStyle}>
          {phase && (
            <View
              aria-hidden
              className="flex-1 flex-row items-center justify-center gap-2 border-t border-divider"
            >
              {phase === 'syncing' ? (
                <ActivityIndicator color={COLORS.accent} />
              ) : (
                <Icon
                  name={phase === 'pull' ? 'arrow-down' : 'sync-outline'}
                  size={16}
                  color={color}
                />
              )}
              <Text variant="label" color={color}>
                {t(`sync.pull.${phase}`)}
              </Text>
            </View>
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
