import type { FakeWatch } from '../watch/FakeWatch';
import type { WatchControl } from './watch/previewWatch';
import type { PreviewControl } from './world/previewControl';
import type { World } from './world/world';

/** What the page shares with its panel, the phone's frame and the end-to-end tests. */
export interface Preview {
  world: World;
  watch: FakeWatch;
  control: PreviewControl & WatchControl;
}

declare global {
  interface Window {
    furrowPreview: Preview;
  }
}
