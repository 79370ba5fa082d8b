import { COLORS, type Tone } from '@furrow/theme';
import type { ReactElement } from 'react';

import { useScale } from '../../hooks/useScale';
import { Stack } from './Stack';
import { WearIcon, type WearIconName } from './WearIcon';

interface IconDiscProps {
  icon: WearIconName;
  tone: Tone;
  diameter: number;
}

export function IconDisc({ icon, tone, diameter }: IconDiscProps): ReactElement {
  const size = diameter * useScale();

  return (
    <Stack style={{ width: size, height: size, borderRadius: size, backgroundColor: COLORS[tone] }}>
      <WearIcon name={icon} size={diameter / 2} color="background" />
    </Stack>
  );
}
