import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useBottomInset } from '../../hooks/useBottomInset';
import { mergeClasses } from '../ui/mergeClasses';
import { RefreshControl } from './RefreshControl';
import { Screen, type ScreenProps } from './Screen';
import { ScreenFooter } from './ScreenFooter';

/** The space kept below the caret, for the rest of the field and its error. */
const CARET_CLEARANCE = 48;

interface ScrollScreenProps extends ScreenProps {
  /** Buttons pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Enables pull-to-refresh. */
  onRefresh?: () => void;
  isRefreshing?: boolean;
  /** Overrides the content's default `gap-4 px-4`. */
  contentClassName?: string;
}

export function ScrollScreen({
  footer,
  onRefresh,
  isRefreshing = false,
  contentClassName,
  children,
  ...screenProps
}: ScrollScreenProps): ReactElement {
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        bottomOffset={(footer ? footerHeight : 0) + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        indicatorStyle="white"
        refreshControl={
          onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />
        }
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : bottomInset }}
      >
        <View className={mergeClasses('grow gap-4 px-4 pb-4 pt-1', contentClassName)}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <ScreenFooter onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      ) : null}
    </Screen>
  );
}
