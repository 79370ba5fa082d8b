import type { Tone } from '@furrow/theme';
import type { ReactElement } from 'react';

import { IconDisc } from '../ui/IconDisc';
import type { WearIconName } from '../ui/WearIcon';
import { WearText } from '../ui/WearText';
import { FaceLayout } from './FaceLayout';

interface FaceMessageProps {
  icon: WearIconName;
  tone: Tone;
  title: string;
  hint: string;
}

export function FaceMessage({ icon, tone, title, hint }: FaceMessageProps): ReactElement {
  return (
    <FaceLayout>
      <IconDisc icon={icon} tone={tone} diameter={50} />
      <WearText variant="title" role="heading">
        {title}
      </WearText>
      <WearText variant="body" color="secondary">
        {hint}
      </WearText>
    </FaceLayout>
  );
}
