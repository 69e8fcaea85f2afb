import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { brandColors, levelColors, type Colors } from '@/lib/colors';

const WIDTH = 220;
const HEIGHT = 140;
const SIGN = { left: 112, top: 14, width: 62, height: 62 } as const;

interface RoadSignIllustrationProps {
  colors: Colors;
  /** The symbol on the sign. */
  children: ReactNode;
}

/** A car that approaches a road sign, in front of a skyline. */
export function RoadSignIllustration({ colors, children }: RoadSignIllustrationProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path d="M14 122a96 110 0 0 1 192 0z" fill={colors.surfaceTinted} />
        <Path
          d="M30 122V84h16V70h18v22h10V56h20v34h14v32zM160 122V92h14v-8h16v38z"
          fill={colors.inputBorder}
          opacity={0.5}
        />
        <Rect x={140} y={70} width={6} height={52} fill={colors.textSecondary} />
        <Rect x={SIGN.left} y={SIGN.top} width={SIGN.width} height={SIGN.height} rx={14} fill={brandColors.violet} />
        <Rect x={4} y={120} width={212} height={14} rx={7} fill={colors.inputBorder} />
        <Path d="M20 127h184" stroke={colors.surface} strokeWidth={2} strokeDasharray="12 10" strokeLinecap="round" />
        <Path d="M44 115v-9q0-5 6-6l7-10q2-3 6-3h18q4 0 6 3l8 10q13 1 13 8v7z" fill={levelColors[1]} />
        <Path d="M57 100l5-8h9v8zM75 92h7l6 8H75z" fill={colors.surface} />
        <Circle cx={59} cy={115} r={7} fill={brandColors.navy} stroke={colors.surface} strokeWidth={2} />
        <Circle cx={94} cy={115} r={7} fill={brandColors.navy} stroke={colors.surface} strokeWidth={2} />
      </Svg>
      <View style={styles.sign}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  sign: { position: 'absolute', ...SIGN, alignItems: 'center', justifyContent: 'center' },
});
