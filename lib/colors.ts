export type ColorScheme = 'light' | 'dark';

/** A tinted background with the text colour that is readable on it. */
export interface Tone {
  background: string;
  label: string;
}

export const brandColors = {
  navy: '#292966',
  violet: '#6066C5',
  mint: '#70FFAE',
  white: '#FFFFFF',
  /** The dot in the app's logo. */
  green: '#1FC47E',
  /** Secondary text on navy. */
  lavender: '#C9CBF0',
  /** Shapes on navy. */
  navyTinted: '#34357A',
  /** Behind a full-screen photo. */
  night: '#0A0A1E',
  /** Controls on the header and captions on photos. */
  shade: 'rgba(18, 18, 46, 0.28)',
  scrim: 'rgba(10, 10, 30, 0.62)',
  transparent: 'transparent',
} as const;

export const googleColors = { red: '#EA4335', blue: '#4285F4', yellow: '#FBBC05', green: '#34A853' } as const;

/** Indexed by congestion level, from Empty (0) to Full (3). */
export const levelColors = ['#8FE0B8', '#3DBB8A', '#FFB224', '#E5484D'] as const;

/** White initials have a contrast of at least 4.5:1 on each. */
export const avatarColors = ['#0F7B86', '#B03A7B', '#5258BA', '#A4530C', '#1F7A4D', '#7A45B5', '#B23B3B'] as const;

const lightColors = {
  background: '#F7F8FF',
  surface: '#FFFFFF',
  surfaceTinted: '#ECEDF9',
  border: '#E2E4F5',
  inputBorder: '#C5C8EC',
  text: '#292966',
  textSecondary: '#62638F',
  accent: '#5258BA',
  onAccent: '#FFFFFF',
  danger: '#A8191F',
  like: '#E5484D',
  header: '#6066C5',
  tabBar: '#292966',
  tabActive: '#70FFAE',
  tabInactive: '#B4B6DE',
  primaryButton: '#70FFAE',
  primaryButtonLabel: '#292966',
  ownBubble: '#292966',
  switchTrack: '#C5C8E2',
  shadow: 'rgba(41, 41, 102, 0.07)',
  floatingShadow: 'rgba(10, 10, 30, 0.3)',
  tones: {
    success: { background: '#D5F7E3', label: '#0B6B3A' },
    warning: { background: '#FFE9B8', label: '#7A4A00' },
    danger: { background: '#FFDEDB', label: '#A8191F' },
    inverse: { background: '#292966', label: '#FFFFFF' },
    neutral: { background: '#E9EAF6', label: '#5A5B85' },
  },
  /** Calendar days, indexed like `levelColors`. */
  levelTones: [
    { background: '#E3F9EC', label: '#0B6B3A' },
    { background: '#B6ECCF', label: '#095C32' },
    { background: '#FFE9B8', label: '#7A4A00' },
    { background: '#FFD0CC', label: '#A0151B' },
  ] as [Tone, Tone, Tone, Tone],
};

export type Colors = typeof lightColors;
export type ToneName = keyof Colors['tones'];

const darkColors: Colors = {
  ...lightColors,
  background: '#12122E',
  surface: '#1F1F4B',
  surfaceTinted: '#2B2C61',
  border: '#31326B',
  inputBorder: '#474A8F',
  text: '#F1F2FF',
  textSecondary: '#ABAED9',
  accent: '#AEB3FF',
  onAccent: '#1B1B45',
  danger: '#FFB3B0',
  like: '#FF7A7E',
  header: '#34388C',
  ownBubble: '#5258BA',
  switchTrack: '#474A8F',
  shadow: 'rgba(0, 0, 0, 0.25)',
  tones: {
    success: { background: '#12452F', label: '#8CF5BC' },
    warning: { background: '#4F3A0B', label: '#FFD780' },
    danger: { background: '#5A1F2C', label: '#FFB3B0' },
    inverse: { background: '#F1F2FF', label: '#1B1B45' },
    neutral: { background: '#31326B', label: '#C3C5EA' },
  },
  levelTones: [
    { background: '#1B3A42', label: '#8CF5BC' },
    { background: '#14603F', label: '#C2FBDC' },
    { background: '#63490D', label: '#FFDF99' },
    { background: '#7A2435', label: '#FFCFCC' },
  ],
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };
