import { SPACING } from '@furrow/theme';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { SPRINGS } from '../../constants/motion';
import { TAB_BAR_HEIGHT } from '../../constants/tabBar';
import { playHaptic } from '../../utils/haptics';
import { IconButton } from '../ui/IconButton';

const SLOT_WIDTH = TAB_BAR_HEIGHT + SPACING.sm;
// An overshoot would make the width negative.
const SLOT_SPRING = { ...SPRINGS.slide, overshootClamping: true };

/** The round button beside the tab capsule. Hiding it gives its width to the capsule. */
export function LogFindButton({ isVisible }: { isVisible: boolean }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const slotStyle = useAnimatedStyle(() => ({
    width: withSpring(isVisible ? SLOT_WIDTH : 0, SLOT_SPRING),
  }));

  function openLogFind(): void {
    playHaptic('impact');
    router.navigate('/log-find');
  }

  return (
    <Animated.View style={slotStyle}>
      {isVisible && (
        <View className="ml-2" style={{ width: TAB_BAR_HEIGHT, height: TAB_BAR_HEIGHT }}>
          <IconButton
            icon="add"
            iconSize={36}
            variant="primary"
            label={t('navigation.logFind')}
            onPress={openLogFind}
            className="h-full w-full"
          />
        </View>
      )}
    </Animated.View>
  );
}
