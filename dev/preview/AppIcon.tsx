import { LOGO } from '@furrow/theme';
import type { ReactElement } from 'react';

/** A DOM drawing of the logo, which keeps the app's UI libraries out of the page's bundle. */
export function AppIcon({ sizePx }: { sizePx: number }): ReactElement {
  return (
    <svg aria-hidden width={sizePx} height={sizePx} viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}>
      <path
        d={LOGO.furrowPath}
        strokeWidth={LOGO.furrowWidth}
        strokeLinecap="round"
        className="fill-none stroke-primary"
      />
      <path d={LOGO.coinPath} className="fill-accent" />
    </svg>
  );
}
