import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { ArchiveIllustration } from '../export/ArchiveIllustration';
import { GlowCard } from '../ui/GlowCard';
import { Text } from '../ui/Text';

interface ImportCardProps extends PropsWithChildren {
  title: string;
  message: string;
  isComplete?: boolean;
}

export function ImportCard({
  title,
  message,
  isComplete = false,
  children,
}: ImportCardProps): ReactElement {
  return (
    <GlowCard tone={isComplete ? 'success' : 'info'} className="gap-3">
      <ArchiveIllustration isComplete={isComplete} />
      <View aria-live="polite" className="gap-1">
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text variant="footnote" color="foreground" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </GlowCard>
  );
}
