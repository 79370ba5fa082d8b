import type { Tone } from '@furrow/theme';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EdgeGlow } from '../ui/EdgeGlow';
import { Stack } from '../ui/Stack';

export function FaceLayout({
  glowTone,
  children,
}: PropsWithChildren<{ glowTone?: Tone }>): ReactElement {
  return (
    <>
      {glowTone && <EdgeGlow tone={glowTone} edge="bottom" />}
      <Stack gap={5} style={styles.content}>
        {children}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: '7%', paddingBottom: '3%' },
});
