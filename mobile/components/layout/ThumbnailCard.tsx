import type { Tone } from '@furrow/theme';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { GlowCard } from '../ui/GlowCard';
import { mergeClasses } from '../ui/mergeClasses';

interface ThumbnailCardProps {
  tone: Tone;
  accessibilityLabel: string;
  /** Fills its parent. */
  thumbnail: ReactNode;
  onPress: () => void;
  children: ReactNode;
}

/** A list's card, with `thumbnail` beside `children`, or above them with large text. */
export function ThumbnailCard({
  thumbnail,
  children,
  ...cardProps
}: ThumbnailCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <GlowCard
      {...cardProps}
      className={mergeClasses(
        'gap-2 p-3',
        isLargeText ? 'flex-col-reverse' : 'min-h-[148px] flex-row',
      )}
    >
      <View
        className={mergeClasses('justify-between gap-3 pb-1 pl-2 pt-2', !isLargeText && 'flex-1')}
      >
        {children}
      </View>
      <View
        className={mergeClasses(
          'overflow-hidden rounded-tile bg-background/60',
          isLargeText ? 'h-24' : 'w-[28%] min-[360px]:w-[34%]',
        )}
      >
        {thumbnail}
      </View>
    </GlowCard>
  );
}
