import { registerRootComponent } from 'expo';

import { connectToDevServer } from './host/devServerClient';
import { createPreviewControl } from './host/previewControl';
import { createPreviewHost } from './host/previewHost';
import { createSimulation } from './host/simulation';
import { PreviewPage } from './PreviewPage';
import { openHostStore } from './storage/hostStorage';
import { openPhoneStorage } from './storage/phoneStorage';
import { PreviewContext } from './usePreview';
import { createWatchControl, startPreviewWatch } from './watch/previewWatch';

export async function startPreview(): Promise<void> {
  const [store, storage, devServer] = await Promise.all([
    openHostStore(),
    openPhoneStorage(),
    connectToDevServer(),
  ]);
  const host = createPreviewHost(store, storage, devServer, location.pathname + location.search);
  // A sign-in link works once, so a reload must not open it again.
  if (location.pathname === '/verify') history.replaceState(null, '', '/');
  const simulation = createSimulation(host);
  const watch = startPreviewWatch(host);
  const control = {
    ...createPreviewControl(host, simulation),
    ...createWatchControl(host, watch),
  };
  const preview = { host, watch, control };
  window.furrowPreview = preview;
  void simulation.runClock();

  registerRootComponent(() => (
    <PreviewContext value={preview}>
      <PreviewPage />
    </PreviewContext>
  ));
}
