import type { Find } from '@furrow/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '../ui/mergeClasses';
import { FindPhoto } from './FindPhoto';
import { GlowingGlyph } from './GlowingGlyph';

interface FindThumbnailProps {
  find: Pick<Find, 'category' | 'photoKeys'>;
  glyphSize?: number;
  /** Overrides the default `h-12 w-12 rounded-xl`. */
  className?: string;
}

/** The first photo, or the category's glyph while there is none on this phone. */
export function FindThumbnail({
  find,
  glyphSize = 22,
  className,
}: FindThumbnailProps): ReactElement {
  const [photoKey] = find.photoKeys;
  const glyph = <GlowingGlyph name={find.category} size={glyphSize} />;

  return (
    <View
      aria-hidden
      className={mergeClasses('h-12 w-12 overflow-hidden rounded-xl bg-surface', className)}
    >
      {photoKey ? <FindPhoto photoKey={photoKey} placeholder={glyph} /> : glyph}
    </View>
  );
}
