import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { PhoneScreen } from './PhoneScreen';

const SCREEN_SIZE = { width: 390, height: 844 };
const VERTICAL_MARGIN_PX = 48;

/** Scales the phone down to fit a short window. Its screen keeps its size in points. */
export function PhoneFrame({ isFullPage }: { isFullPage: boolean }): ReactElement {
  const windowHeight = useWindowDimensions().height;
  const scale = Math.min(1, (windowHeight - VERTICAL_MARGIN_PX) / SCREEN_SIZE.height);
  const scaledSize = { width: SCREEN_SIZE.width * scale, height: SCREEN_SIZE.height * scale };
  const bezelClassName =
    'origin-top-left overflow-hidden rounded-[48px] outline outline-1 outline-offset-8 outline-selection ring-8 ring-surface';

  // Both layouts have the same elements, so resizing the window does not relaunch the app.
  return (
    <section aria-label="Phone" className="size-full shrink-0" style={isFullPage ? {} : scaledSize}>
      <div
        className={isFullPage ? 'size-full' : bezelClassName}
        style={isFullPage ? {} : { ...SCREEN_SIZE, transform: `scale(${scale})` }}
      >
        <PhoneScreen />
      </div>
    </section>
  );
}
