import type { FakeWatch } from '../watch/FakeWatch';
import type { PreviewControl } from './host/previewControl';
import type { PreviewHost } from './host/previewHost';
import type { WatchControl } from './watch/previewWatch';

/** What the page shares with its panel, the phone's frame and the end-to-end tests. */
export interface Preview {
  host: PreviewHost;
  watch: FakeWatch;
  control: PreviewControl & WatchControl;
}

declare global {
  interface Window {
    furrowPreview: Preview;
  }
}
