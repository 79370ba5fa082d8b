import type { Tone } from '@furrow/theme';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Glow } from '../ui/Glow';
import { IconDisc } from '../ui/IconDisc';
import { Stack } from '../ui/Stack';
import type { WearIconName } from '../ui/WearIcon';
import { WearText } from '../ui/WearText';

interface NoticeLayoutProps extends PropsWithChildren {
  tone: Tone;
  /** Each takes a quarter of the display, from the bottom. */
  buttonCount?: 0 | 1 | 2;
}

const CONTENT_HEIGHTS = ['90%', '75%', '48%'] as const;

export function NoticeLayout({ tone, buttonCount = 1, children }: NoticeLayoutProps): ReactElement {
  return (
    <>
      <Glow tone={tone} origin="top" />
      <Stack
        role="alert"
        aria-live="polite"
        gap={3}
        style={[styles.content, { height: CONTENT_HEIGHTS[buttonCount] }]}
      >
        {children}
      </Stack>
    </>
  );
}

interface NoticeMessageProps extends Omit<NoticeLayoutProps, 'children'> {
  icon: WearIconName;
  title: string;
  hint?: string;
}

export function NoticeMessage({
  icon,
  title,
  hint,
  ...layoutProps
}: NoticeMessageProps): ReactElement {
  return (
    <NoticeLayout {...layoutProps}>
      <IconDisc icon={icon} tone={layoutProps.tone} diameter={42} />
      <WearText variant="title">{title}</WearText>
      {hint && (
        <WearText variant="body" color="secondary">
          {hint}
        </WearText>
      )}
    </NoticeLayout>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: '9%', paddingHorizontal: '7%' } });
