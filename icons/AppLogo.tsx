import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

interface AppLogoProps {
  size: number;
}

/** The app icon of assets/source/mark.svg. Its brand colours are the same in both themes. */
export function AppLogo({ size }: AppLogoProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={24} fill="#6066C5" />
      <Path d="M30 39a22 22 0 1 1 22 22h-8L30 83z" fill="#FFFFFF" />
      <Circle cx={52} cy={39} r={9.5} fill="#1FC47E" />
    </Svg>
  );
}
