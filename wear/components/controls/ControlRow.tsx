import { COLORS, type Tone } from '@furrow/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScale } from '../../hooks/useScale';
import { WearButton } from '../ui/WearButton';
import { WearIcon, type WearIconName } from '../ui/WearIcon';
import { WearText } from '../ui/WearText';

interface ControlRowProps {
  icon: WearIconName;
  tone: Tone;
  label: string;
  detail?: string;
  isDisabled?: boolean;
  onPress(): void;
}

export function ControlRow({
  icon,
  tone,
  label,
  detail,
  isDisabled,
  onPress,
}: ControlRowProps): ReactElement {
  const scale = useScale();
  const scaledStyle = { gap: 9 * scale, paddingHorizontal: 16 * scale, borderRadius: 24 * scale };

  return (
    <WearButton disabled={isDisabled} style={[styles.row, scaledStyle]} onPress={onPress}>
      <WearIcon name={icon} size={18} color={tone} />
      <View style={styles.text}>
        <WearText variant="label" adjustsFontSizeToFit>
          {label}
        </WearText>
        {detail && (
          <WearText variant="caption" color="secondary" adjustsFontSizeToFit>
            {detail}
          </WearText>
        )}
      </View>
    </WearButton>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', backgroundColor: COLORS.surface },
  text: { flex: 1, alignItems: 'flex-start' },
});
