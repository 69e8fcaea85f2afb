export interface Palette {
  /** From the zenith to the horizon. */
  sky: [string, string, string];
  distantBuildings: string;
  buildings: string;
  structure: string;
  water: string;
  pavement: string;
  hasLights: boolean;
  hasStars: boolean;
}

const DAY = { structure: '#F7FAFF', pavement: '#565D78', hasLights: false, hasStars: false };
const TWILIGHT = { structure: '#F1DDEA', pavement: '#3B3658', hasLights: true, hasStars: false };
const NIGHT = { structure: '#C9CDF2', pavement: '#292A48', hasLights: true, hasStars: true };

const DAY_PALETTES: Palette[] = [
  {
    ...DAY,
    sky: ['#2F83DC', '#7DBDF2', '#DDF0FD'],
    distantBuildings: '#A9C6E4',
    buildings: '#6C8DB8',
    water: '#3C86C4',
  },
  {
    ...DAY,
    sky: ['#3FA3D0', '#9ADBE8', '#FDF3D9'],
    distantBuildings: '#B2CFD8',
    buildings: '#6D97AE',
    water: '#2F9AB5',
  },
];

const TWILIGHT_PALETTES: Palette[] = [
  {
    ...TWILIGHT,
    sky: ['#33265F', '#B9547A', '#FFB066'],
    distantBuildings: '#A0567A',
    buildings: '#462F5E',
    water: '#6A4076',
  },
  {
    ...TWILIGHT,
    sky: ['#27408B', '#8E7CC6', '#FFC9A8'],
    distantBuildings: '#9583B8',
    buildings: '#3E4280',
    water: '#5257A0',
  },
  {
    ...TWILIGHT,
    sky: ['#4A3A82', '#EE7F62', '#FFDD8F'],
    distantBuildings: '#CF7F72',
    buildings: '#5B3A62',
    water: '#93566E',
  },
];

const NIGHT_PALETTES: Palette[] = [
  {
    ...NIGHT,
    sky: ['#080D2C', '#16295F', '#35599E'],
    distantBuildings: '#24407E',
    buildings: '#111B45',
    water: '#132558',
  },
  {
    ...NIGHT,
    sky: ['#130C33', '#3A1C68', '#8A3C94'],
    distantBuildings: '#552A7C',
    buildings: '#21144A',
    water: '#2C1858',
  },
  {
    ...NIGHT,
    sky: ['#061528', '#0E3A58', '#23808C'],
    distantBuildings: '#175870',
    buildings: '#0B2540',
    water: '#0D3550',
  },
];

/** The palettes that suit an hour of the day in Japan. */
export function listPalettes(hour: number): Palette[] {
  if (hour >= 7 && hour < 16) return DAY_PALETTES;
  return hour >= 5 && hour < 19 ? TWILIGHT_PALETTES : NIGHT_PALETTES;
}
