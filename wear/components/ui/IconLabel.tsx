import type { ColorName } from '@furrow/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Stack } from './Stack';
import { WearIcon, type WearIconName } from './WearIcon';
import { WearText } from './WearText';

export interface IconLabelProps {
  icon: WearIconName;
  color: ColorName;
  label: string;
}

/** The top line of a face, where a round display is narrow. */
export function IconLabel({ icon, color, label }: IconLabelProps): ReactElement {
  return (
    <Stack direction="row" gap={3} style={styles.line}>
      <WearIcon name={icon} size={12} color={color} />
      <WearText variant="body" color={color} numberOfLines={1}>
        {label}
      </WearText>
    </Stack>
  );
}

const styles = StyleSheet.create({ line: { maxWidth: '84%' } });
