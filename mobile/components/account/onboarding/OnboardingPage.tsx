import type { Tone } from '@furrow/theme';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Svg from 'react-native-svg';

import { useBottomInset } from '../../../hooks/useBottomInset';
import { Screen } from '../../layout/Screen';
import { PageHeading } from './PageHeading';

interface OnboardingPageProps {
  header: ReactNode;
  tone: Tone;
  /** SVG elements in a box of 320 by 300. */
  scene: ReactNode;
  title: string;
  message: string;
  /** The buttons. */
  children: ReactNode;
}

export function OnboardingPage({
  header,
  tone,
  scene,
  title,
  message,
  children,
}: OnboardingPageProps): ReactElement {
  const paddingBottom = useBottomInset();

  return (
    <Screen toastPlacement="top" header={header} glowTone={tone}>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow">
        <View className="grow justify-center pb-4">
          <View aria-hidden className="max-h-[440px] min-h-28 grow">
            <View className="absolute bottom-4 left-3 right-3 top-0">
              <Svg width="100%" height="100%" viewBox="0 0 320 300">
                {scene}
              </Svg>
            </View>
          </View>
          <PageHeading title={title} message={message} />
        </View>
        <View className="gap-1 px-4 pt-1" style={{ paddingBottom }}>
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}
