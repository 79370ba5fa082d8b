import { COLORS } from '@furrow/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Stack } from './Stack';
import { WearButton } from './WearButton';
import { WearIcon, type WearIconName } from './WearIcon';
import { WearText } from './WearText';

interface EdgeButtonProps {
  icon: WearIconName;
  label: string;
  /** Shows only the icon, on no fill. */
  isSubtle?: boolean;
  onPress(): void;
}

/** Covers the bottom quarter of the display, where a touch is then not a gesture. */
export function EdgeButton({ icon, label, isSubtle, onPress }: EdgeButtonProps): ReactElement {
  return (
    <WearButton
      aria-label={label}
      style={[styles.edge, isSubtle ? styles.subtle : styles.filled]}
      onPress={onPress}
    >
      <Stack direction="row" gap={4}>
        <WearIcon name={icon} size={15} color={isSubtle ? 'secondary' : 'foreground'} />
        {!isSubtle && <WearText variant="label">{label}</WearText>}
      </Stack>
    </WearButton>
  );
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingBottom: '4%' },
  filled: { backgroundColor: COLORS.selection },
  subtle: { justifyContent: 'flex-end' },
});
