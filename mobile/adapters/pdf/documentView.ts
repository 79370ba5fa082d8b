import type { ComponentType } from 'react';

export interface DocumentViewProps {
  /** A whole document that loads nothing. */
  html: string;
  accessibilityLabel: string;
}

/** Fills its parent and scrolls. It runs no script. */
export type DocumentView = ComponentType<DocumentViewProps>;
