import { OVERLAY_SCENE } from '@furrow/theme';
import type { ReactElement } from 'react';

export function OverlayIllustration(): ReactElement {
  return (
    <svg
      aria-hidden
      viewBox={OVERLAY_SCENE.viewBox}
      strokeLinecap="round"
      strokeLinejoin="round"
      className="w-full rounded-card border border-hairline fill-none shadow-[0_24px_120px_-24px] shadow-glow-accent/30"
    >
      {OVERLAY_SCENE.paths.map((path, index) => (
        <path key={index} {...path} />
      ))}
    </svg>
  );
}
