import { useColorScheme } from 'react-native';

// The stand-ins replace system and vendor screens, so they look like the system and not like the app.
const LIGHT_COLORS = {
  sheet: '#F2F2F7',
  row: '#FFFFFF',
  border: '#D8D8DE',
  text: '#1C1C1E',
  hint: '#5F5F66',
  link: '#0A60CC',
};
const DARK_COLORS = {
  sheet: '#1C1C1E',
  row: '#2C2C2E',
  border: '#48484C',
  text: '#FFFFFF',
  hint: '#AEAEB5',
  link: '#6DB2FF',
};

export const AD_COLORS = { background: '#0F6670', foreground: '#FFFFFF' } as const;

export const SCRIM_COLOR = 'rgba(0, 0, 0, 0.5)';

export function useSystemColors(): typeof LIGHT_COLORS {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
