import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

import { GlowEllipse } from '../ui/GlowEllipse';
import {
  ErrorScene,
  MailScene,
  NoFindsScene,
  NoHuntsScene,
  NoResultsScene,
  NotFoundScene,
  OfflineMapScene,
  PermissionScene,
} from './StateScenes';

/** Below it, a full-size illustration pushes the buttons under the tab bar. */
const COMPACT_WINDOW_HEIGHT = 640;

const ILLUSTRATIONS = {
  noHunts: { Scene: NoHuntsScene, tone: 'accent' },
  noFinds: { Scene: NoFindsScene, tone: 'accent' },
  noResults: { Scene: NoResultsScene, tone: 'neutral' },
  notFound: { Scene: NotFoundScene, tone: 'neutral' },
  error: { Scene: ErrorScene, tone: 'warning' },
  mail: { Scene: MailScene, tone: 'accent' },
  permission: { Scene: PermissionScene, tone: 'success' },
  offlineMap: { Scene: OfflineMapScene, tone: 'info' },
} as const;

export type StateIllustrationName = keyof typeof ILLUSTRATIONS;

export function StateIllustration({ name }: { name: StateIllustrationName }): ReactElement {
  const { Scene, tone } = ILLUSTRATIONS[name];
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < COMPACT_WINDOW_HEIGHT;
  return (
    <View aria-hidden>
      <Svg width={200} height={isCompact ? 100 : 160} viewBox="0 0 200 160">
        <GlowEllipse tone={tone} peakOpacity={0.26} cx={100} cy={80} rx={100} ry={80} />
        <Scene />
      </Svg>
    </View>
  );
}
