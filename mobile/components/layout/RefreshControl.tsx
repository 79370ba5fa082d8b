import { COLORS } from '@furrow/theme';
import type { ReactElement } from 'react';
import { RefreshControl as NativeRefreshControl, type RefreshControlProps } from 'react-native';

/** For a list's `refreshControl`. Android passes the list itself through `children`. */
export function RefreshControl(props: RefreshControlProps): ReactElement {
  return (
    <NativeRefreshControl
      tintColor={COLORS.accent}
      colors={[COLORS.accent]}
      progressBackgroundColor={COLORS.surface}
      {...props}
    />
  );
}
