import { COLORS } from '@furrow/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Stack } from '../ui/Stack';
import { WearIcon, type WearIconName } from '../ui/WearIcon';
import { WearText } from '../ui/WearText';
import { FaceButton } from './FaceButton';

interface EdgeButtonProps {
  icon: WearIconName;
  label: string;
  onPress(): void;
}

/** Covers the bottom quarter of the face. A new `label` is a new button, with its own guard. */
export function EdgeButton({ icon, label, onPress }: EdgeButtonProps): ReactElement {
  return (
    <FaceButton key={label} style={styles.edge} onPress={onPress}>
      <Stack direction="row" gap={4}>
        <WearIcon name={icon} size={14} color="foreground" />
        <WearText variant="label">{label}</WearText>
      </Stack>
    </FaceButton>
  );
}

const styles = StyleSheet.create({
  edge: {
    bottom: 0,
    width: '100%',
    height: '25%',
    paddingBottom: '6%',
    backgroundColor: COLORS.selection,
  },
});
