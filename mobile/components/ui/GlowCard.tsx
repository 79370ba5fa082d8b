import type { Tone } from '@furrow/theme';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { getOutlineStyle } from './getOutlineStyle';
import { Glow } from './Glow';
import { mergeClasses } from './mergeClasses';
import { Pressable } from './Pressable';

interface GlowCardProps {
  tone: Tone;
  children: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  className?: string;
}

export function GlowCard({
  tone,
  children,
  onPress,
  accessibilityLabel,
  className,
}: GlowCardProps): ReactElement {
  const classes = mergeClasses('overflow-hidden rounded-card border bg-background p-5', className);
  const cardProps = { 'aria-label': accessibilityLabel, style: getOutlineStyle(tone) };
  const content = (
    <>
      <Glow tone={tone} peakOpacity={0.46} />
      {children}
    </>
  );

  if (!onPress) {
    return (
      <View {...cardProps} className={classes}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      {...cardProps}
      role="button"
      onPress={() => onPress()}
      className={`${classes} active:opacity-80`}
    >
      {content}
    </Pressable>
  );
}
