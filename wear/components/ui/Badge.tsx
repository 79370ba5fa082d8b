import { COLORS, type ColorName } from '@furrow/theme';
import type { ReactElement } from 'react';

import { useScale } from '../../hooks/useScale';
import { Stack } from './Stack';
import { WearIcon, type WearIconName } from './WearIcon';
import { WearText } from './WearText';

interface BadgeProps {
  icon: WearIconName;
  label: string;
  color: ColorName;
  backgroundColor: ColorName;
}

export function Badge({ icon, label, color, backgroundColor }: BadgeProps): ReactElement {
  const scale = useScale();
  const style = {
    paddingHorizontal: 9 * scale,
    paddingVertical: 3 * scale,
    borderRadius: 14 * scale,
    backgroundColor: COLORS[backgroundColor],
  };

  return (
    <Stack direction="row" gap={4} style={style}>
      <WearIcon name={icon} size={11} color={color} />
      <WearText variant="badge" color={color}>
        {label}
      </WearText>
    </Stack>
  );
}
