import { COLORS, type Tone } from '@furrow/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScale } from '../../hooks/useScale';
import { WearButton, type WearButtonProps } from './WearButton';
import { WearIcon, type WearIconName } from './WearIcon';
import { WearText } from './WearText';

interface RowButtonProps extends Omit<WearButtonProps, 'style' | 'children'> {
  icon: WearIconName;
  tone: Tone;
  label: string;
  detail?: string;
  /** Makes the row a switch. */
  isChecked?: boolean;
}

export function RowButton({
  icon,
  tone,
  label,
  detail,
  isChecked,
  ...buttonProps
}: RowButtonProps): ReactElement {
  const scale = useScale();
  const isSwitch = isChecked !== undefined;
  const scaledStyle = {
    gap: 8 * scale,
    paddingLeft: 14 * scale,
    paddingRight: 10 * scale,
    paddingVertical: 5 * scale,
    borderRadius: 24 * scale,
  };

  return (
    <WearButton
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={isChecked}
      style={[styles.row, scaledStyle]}
      {...buttonProps}
    >
      <WearIcon name={icon} size={18} color={tone} />
      <View style={styles.text}>
        <WearText variant="label" textAlign="left">
          {label}
        </WearText>
        {detail && (
          <WearText variant="body" color="secondary" textAlign="left">
            {detail}
          </WearText>
        )}
      </View>
      {isSwitch && (
        <WearIcon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          size={22}
          color={isChecked ? 'success' : 'placeholder'}
        />
      )}
    </WearButton>
  );
}

const styles = StyleSheet.create({
  row: { width: '84%', flexDirection: 'row', backgroundColor: COLORS.surface },
  text: { flex: 1 },
});
