import type { Tone } from '@furrow/theme';
import type { ReactElement } from 'react';

import { Stack } from '../ui/Stack';
import { WearIcon, type WearIconName } from '../ui/WearIcon';
import { WearText } from '../ui/WearText';

interface FaceMessageProps {
  icon: WearIconName;
  tone: Tone;
  title: string;
  hint: string;
}

export function FaceMessage({ icon, tone, title, hint }: FaceMessageProps): ReactElement {
  return (
    <Stack gap={2}>
      <WearIcon name={icon} size={30} color={tone} />
      <WearText variant="title" role="heading">
        {title}
      </WearText>
      <WearText variant="body" color="secondary" numberOfLines={2}>
        {hint}
      </WearText>
    </Stack>
  );
}
