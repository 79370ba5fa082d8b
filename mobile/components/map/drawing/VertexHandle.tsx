import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Drawing } from '../../../hooks/map/useDrawing';
import { canCloseLoop } from '../../../utils/map/drawing/measureDrawing';

/** The next vertex connects to the `last` one. A press on the `closing` one closes the loop. */
const CLASSES_BY_KIND = {
  plain: 'h-5 w-5 bg-primary',
  last: 'h-6 w-6 bg-accent',
  closing: 'h-7 w-7 bg-success',
};

type VertexKind = keyof typeof CLASSES_BY_KIND;

export function getVertexKind({ shape, vertices }: Drawing, index: number): VertexKind {
  if (index === vertices.length - 1) return 'last';
  return index === 0 && canCloseLoop(shape, vertices) ? 'closing' : 'plain';
}

export function VertexHandle({ kind }: { kind: VertexKind }): ReactElement {
  return (
    <View collapsable={false} className="h-12 w-12 items-center justify-center">
      <View className={`rounded-full border-[3px] border-background ${CLASSES_BY_KIND[kind]}`} />
    </View>
  );
}
