import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { PageHeading } from '../onboarding/PageHeading';

const MIN_SCENE_HEIGHT = 96;

interface AuthHeroProps {
  /** SVG elements in a box of 320 by 300. */
  scene: ReactNode;
  title: string;
  message: string;
}

/** `scene` fills the remaining height, and is omitted when that is below `MIN_SCENE_HEIGHT`. */
export function AuthHero({ scene, title, message }: AuthHeroProps): ReactElement {
  const [sceneHeight, setSceneHeight] = useState(0);

  return (
    <View className="grow justify-center">
      <View
        aria-hidden
        className="max-h-[360px] grow"
        onLayout={({ nativeEvent }) => setSceneHeight(nativeEvent.layout.height)}
      >
        {sceneHeight >= MIN_SCENE_HEIGHT && (
          <View className="absolute bottom-2 left-0 right-0 top-0">
            <Svg width="100%" height="100%" viewBox="0 0 320 300">
              {scene}
            </Svg>
          </View>
        )}
      </View>
      <PageHeading title={title} message={message} className="gap-1.5 px-0" />
    </View>
  );
}
