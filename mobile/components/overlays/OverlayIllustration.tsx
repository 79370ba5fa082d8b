import { OVERLAY_SCENE } from '@furrow/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

export function OverlayIllustration(): ReactElement {
  return (
    <View aria-hidden className="aspect-[8/5] overflow-hidden rounded-card border border-hairline">
      <Svg
        width="100%"
        height="100%"
        viewBox={OVERLAY_SCENE.viewBox}
        preserveAspectRatio="xMidYMid slice"
      >
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {OVERLAY_SCENE.paths.map((path, index) => (
            <Path key={index} {...path} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
