import { registerRootComponent } from 'expo';

import { PreviewPage } from './PreviewPage';
import { openPhoneStorage } from './storage/phoneStorage';
import { openWorldStore } from './storage/worldStorage';
import { PreviewContext } from './usePreview';
import { createWatchControl, startPreviewWatch } from './watch/previewWatch';
import { connectToDevServer } from './world/devServerClient';
import { createPreviewControl } from './world/previewControl';
import { createSimulation } from './world/simulation';
import { createWorld } from './world/world';

export async function startPreview(): Promise<void> {
  const [store, storage, devServer] = await Promise.all([
    openWorldStore(),
    openPhoneStorage(),
    connectToDevServer(),
  ]);
  const world = createWorld(store, storage, devServer, location.pathname + location.search);
  // A sign-in link works once, so a reload must not open it again.
  if (location.pathname === '/verify') history.replaceState(null, '', '/');
  const simulation = createSimulation(world);
  const watch = startPreviewWatch(world);
  const control = {
    ...createPreviewControl(world, simulation),
    ...createWatchControl(world, watch),
  };
  const preview = { world, watch, control };
  window.furrowPreview = preview;
  void simulation.runClock();

  registerRootComponent(() => (
    <PreviewContext value={preview}>
      <PreviewPage />
    </PreviewContext>
  ));
}
