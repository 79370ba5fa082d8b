import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useDockedScrollProps, useToastDock } from '../../hooks/useToastDock';
import { mergeClasses } from '../ui/mergeClasses';
import { RefreshControl } from './RefreshControl';
import { Screen, type ScreenProps } from './Screen';

/** The space kept below the caret, for the rest of the field and its error. */
const CARET_CLEARANCE = 48;

interface ScrollBodyProps extends PropsWithChildren {
  /** Enables pull-to-refresh. */
  onRefresh?: () => void;
  isRefreshing?: boolean;
  /** Overrides the content's default `gap-4 px-4`. */
  contentClassName?: string;
}

export function ScrollScreen({
  header,
  glowTone,
  footer,
  ...bodyProps
}: ScreenProps & ScrollBodyProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen
      header={header}
      glowTone={glowTone}
      footer={footer}
      onFooterLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      <ScrollBody {...bodyProps} footerHeight={footer ? footerHeight : 0} />
    </Screen>
  );
}

function ScrollBody({
  footerHeight,
  onRefresh,
  isRefreshing = false,
  contentClassName,
  children,
}: ScrollBodyProps & { footerHeight: number }): ReactElement {
  const { dockHeight } = useToastDock();
  const scrollProps = useDockedScrollProps();

  return (
    <KeyboardAwareScrollView
      {...scrollProps}
      bottomOffset={footerHeight + dockHeight + CARET_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      indicatorStyle="white"
      refreshControl={
        onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />
      }
      style={{ flex: 1 }}
    >
      <View className={mergeClasses('grow gap-4 px-4 pb-4 pt-1', contentClassName)}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
