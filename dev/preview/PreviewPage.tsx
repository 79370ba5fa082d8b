import { useAppFonts } from '@furrow/mobile/hooks/useAppFonts';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { PhoneFrame } from './frame/PhoneFrame';
import { Introduction } from './Introduction';
import { ControlPanel } from './panel/ControlPanel';
import { PanelDrawer } from './panel/PanelDrawer';

const MIN_TWO_COLUMN_WIDTH_PX = 840;
const MIN_THREE_COLUMN_WIDTH_PX = 1212;

export function PreviewPage(): ReactElement {
  const areFontsLoaded = useAppFonts();
  const { width } = useWindowDimensions();
  const isFullPage = width < MIN_TWO_COLUMN_WIDTH_PX;
  const hasSideColumn = width >= MIN_THREE_COLUMN_WIDTH_PX;
  const panel = (
    <div className="flex flex-col gap-6 py-6">
      {!hasSideColumn && <Introduction />}
      <ControlPanel />
    </div>
  );

  return (
    <main
      className={`flex size-full items-center justify-center gap-11 bg-background bg-[radial-gradient(60%_70%_at_50%_0%,var(--tw-gradient-stops))] from-accent/15 text-foreground antialiased ${areFontsLoaded ? 'font-regular' : ''}`}
    >
      {hasSideColumn && (
        <div className="flex max-h-full w-[312px] flex-col gap-8 overflow-y-auto py-6 [scrollbar-width:thin]">
          <Introduction />
        </div>
      )}
      <PhoneFrame isFullPage={isFullPage} />
      {isFullPage ? (
        <PanelDrawer>{panel}</PanelDrawer>
      ) : (
        <div className="max-h-full w-[372px] overflow-y-auto [scrollbar-width:thin]">{panel}</div>
      )}
    </main>
  );
}
