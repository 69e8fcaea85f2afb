import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { brandColors } from '@/lib/colors';

const ROAD_PATH = 'M-40 660C160 610 372 500 372 330C372 220 290 160 200 160S70 215 70 280C70 400 280 400 440 210';

/** An expressway loop like the one at Daikoku. It fills its parent. */
export function LoopRoadBackdrop(): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 390 844"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Path d={ROAD_PATH} fill="none" stroke={brandColors.navyTinted} strokeWidth={60} opacity={0.8} />
      <Path
        d={ROAD_PATH}
        fill="none"
        stroke={brandColors.violet}
        strokeWidth={2}
        strokeDasharray="14 14"
        opacity={0.45}
      />
    </Svg>
  );
}
