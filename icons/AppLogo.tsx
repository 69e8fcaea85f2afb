import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { brandColors } from '@/lib/colors';

interface AppLogoProps {
  size: number;
}

/** The app icon of assets/source/mark.svg. Its brand colours are the same in both themes. */
export function AppLogo({ size }: AppLogoProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={24} fill={brandColors.violet} />
      <Path d="M30 39a22 22 0 1 1 22 22h-8L30 83z" fill={brandColors.white} />
      <Circle cx={52} cy={39} r={9.5} fill={brandColors.green} />
    </Svg>
  );
}
