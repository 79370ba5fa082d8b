import { COLORS, ILLUSTRATION_COLORS } from '@furrow/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import type { BaseStyle } from '../../../adapters/map/mapView';

const { goldDark, leaf, leafDark, leafLight, soil, soilLight, stoneLight } = ILLUSTRATION_COLORS;

const PLOWED_FIELD_PATH = 'M52 0H128L118 74L40 62Z';
const PASTURE_PATH = 'M128 0H200V84L118 74ZM0 56L74 68L70 96H0Z';
const FURROWS_PATH = 'M63 0L51 63M74 0L62 65M85 0L73 67M96 0L85 69M107 0L96 70M118 0L107 72';
const HEDGES_PATH = 'M52 0L42 54M128 0L119 66M0 20L46 26M126 30L200 38M73 78L70 96';
const CONTOURS_PATH =
  'M0 40C40 6 80 52 120 26S180 4 200 14M0 14C36 -10 80 30 124 0M10 96C50 30 100 66 200 44';
const ROAD_PATH = 'M0 56C60 66 130 76 200 84';

function SatelliteScene(): ReactElement {
  return (
    <G fill="none">
      <Rect width={200} height={96} fill={leaf} />
      <Path d={PASTURE_PATH} fill={leafLight} />
      <Path d={PLOWED_FIELD_PATH} fill={soilLight} />
      <Path d={FURROWS_PATH} stroke={soil} strokeWidth={3} />
      <Path
        d={HEDGES_PATH}
        stroke={leafDark}
        strokeWidth={9}
        strokeLinecap="round"
        strokeDasharray="1 6"
      />
      <Path d={ROAD_PATH} stroke={stoneLight} strokeWidth={7} />
    </G>
  );
}

function OutdoorsScene(): ReactElement {
  return (
    <G fill="none">
      <Rect width={200} height={96} fill={COLORS.primary} />
      <Path d={PASTURE_PATH} fill={leafLight} fillOpacity={0.28} />
      <Path d={CONTOURS_PATH} stroke={goldDark} strokeOpacity={0.5} />
      <Path d={HEDGES_PATH} stroke={leafLight} strokeOpacity={0.6} strokeWidth={2} />
      <Path d={ROAD_PATH} stroke={COLORS.neutral} strokeWidth={9} />
      <Path d={ROAD_PATH} stroke={COLORS.white} strokeWidth={6} />
    </G>
  );
}

export function BaseStyleThumbnail({ baseStyle }: { baseStyle: BaseStyle }): ReactElement {
  return (
    <View aria-hidden className="h-24 overflow-hidden rounded-row">
      <Svg width="100%" height="100%" viewBox="0 0 200 96" preserveAspectRatio="xMidYMid slice">
        {baseStyle === 'satellite' ? <SatelliteScene /> : <OutdoorsScene />}
      </Svg>
    </View>
  );
}
