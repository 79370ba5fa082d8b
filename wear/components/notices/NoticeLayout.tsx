import { COLORS, type Tone } from '@furrow/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useScale } from '../../hooks/useScale';
import { EdgeGlow } from '../ui/EdgeGlow';
import { Stack } from '../ui/Stack';
import { WearIcon, type WearIconName } from '../ui/WearIcon';
import { WearText } from '../ui/WearText';

interface NoticeLayoutProps {
  icon: WearIconName;
  tone: Tone;
  title: string;
  titleVariant?: 'headline' | 'title';
  detail?: string;
}

/** Leaves the bottom quarter of the display to an `EdgeButton`. */
export function NoticeLayout({
  icon,
  tone,
  title,
  titleVariant = 'title',
  detail,
}: NoticeLayoutProps): ReactElement {
  const diameter = 50 * useScale();
  const circleStyle = {
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
    backgroundColor: COLORS[tone],
  };

  return (
    <>
      <EdgeGlow tone={tone} edge="top" />
      <Stack role="alert" aria-live="polite" gap={5} style={styles.content}>
        <Stack style={circleStyle}>
          <WearIcon name={icon} size={26} color="background" />
        </Stack>
        <Stack>
          <WearText variant={titleVariant}>{title}</WearText>
          {detail && (
            <WearText variant="body" color="secondary" adjustsFontSizeToFit>
              {detail}
            </WearText>
          )}
        </Stack>
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  content: { height: '75%', paddingTop: '10%', paddingHorizontal: '7%' },
});
