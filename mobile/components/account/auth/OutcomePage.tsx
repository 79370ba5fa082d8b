import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { G } from 'react-native-svg';

import {
  ErrorScene,
  MailScene,
  NoFindsScene,
  NotFoundScene,
} from '../../illustrations/StateScenes';
import { ScreenHeader } from '../../layout/ScreenHeader';
import { ScrollScreen } from '../../layout/ScrollScreen';
import { GlowEllipse } from '../../ui/GlowEllipse';
import { AuthHero } from './AuthHero';
import { AccountScene, ExpiredLinkScene, OfflineScene } from './AuthScenes';

const ILLUSTRATIONS = {
  mail: { Scene: MailScene, tone: 'accent' },
  account: { Scene: AccountScene, tone: 'info' },
  deleted: { Scene: NoFindsScene, tone: 'accent' },
  link: { Scene: ExpiredLinkScene, tone: 'warning' },
  offline: { Scene: OfflineScene, tone: 'neutral' },
  notFound: { Scene: NotFoundScene, tone: 'neutral' },
  error: { Scene: ErrorScene, tone: 'warning' },
} as const;

export type OutcomeIllustration = keyof typeof ILLUSTRATIONS;

interface OutcomePageProps {
  illustration: OutcomeIllustration;
  title: string;
  message: string;
  /** Displayed between the message and the buttons. */
  details?: ReactNode;
  onBack: () => void;
  /** The buttons. */
  children: ReactNode;
}

export function OutcomePage({
  illustration,
  title,
  message,
  details,
  onBack,
  children,
}: OutcomePageProps): ReactElement {
  const { Scene, tone } = ILLUSTRATIONS[illustration];
  const scene = (
    <G transform="translate(0 30) scale(1.6)">
      <GlowEllipse tone={tone} peakOpacity={0.26} cx={100} cy={80} rx={100} ry={80} />
      <Scene />
    </G>
  );

  return (
    <ScrollScreen
      header={<ScreenHeader onLeadingPress={onBack} />}
      glowTone={tone}
      contentClassName="pb-0"
    >
      <AuthHero scene={scene} title={title} message={message} />
      {details ? <View className="gap-2">{details}</View> : null}
      <View className="gap-1">{children}</View>
    </ScrollScreen>
  );
}
