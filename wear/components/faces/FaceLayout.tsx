import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Glow, type GlowProps } from '../ui/Glow';
import { Stack } from '../ui/Stack';

export function FaceLayout({
  glow,
  children,
}: PropsWithChildren<{ glow?: GlowProps }>): ReactElement {
  return (
    <>
      {glow && <Glow {...glow} />}
      <Stack gap={3} style={styles.content}>
        {children}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, paddingHorizontal: '7%' } });
