import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { SPRINGS } from '../../constants/motion';
import { playHaptic } from '../../utils/haptics';
import { ListRow, type RowContent } from './ListRow';
import { mergeClasses } from './mergeClasses';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends RowContent {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  /** Displayed before the switch, such as a `StatusPill`. */
  trailing?: ReactNode;
  isDisabled?: boolean;
}

/** The whole row is the switch, because the thumb alone is too small a target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SPRINGS.slide) }],
  }));

  function toggleSwitch(): void {
    playHaptic('selection');
    onChange(!isOn);
  }

  return (
    <ListRow {...rowProps} role="switch" aria-checked={isOn} onPress={toggleSwitch}>
      <View
        className={mergeClasses(
          'w-[50px] items-start rounded-full bg-selection p-[3px]',
          isOn && 'bg-accent',
        )}
      >
        <Animated.View style={thumbStyle}>
          <View
            className={mergeClasses('h-6 w-6 rounded-full bg-neutral', isOn && 'bg-background')}
          />
        </Animated.View>
      </View>
    </ListRow>
  );
}
