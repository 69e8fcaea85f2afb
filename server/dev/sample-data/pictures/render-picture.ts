import sharp from 'sharp';
import { getJapanMinuteOfDay } from '../../../src/common/japan-time.js';
import type { Random } from '../random.js';
import { BACKDROPS, drawSky } from './backdrops.js';
import { HEIGHT, WIDTH } from './canvas.js';
import { drawCarPark } from './car-park.js';
import { listPalettes } from './palettes.js';

export interface Scene {
  backdrop: keyof typeof BACKDROPS;
  occupancy: number | 'closed';
}

function defineHalo(id: string, color: string): string {
  return `<radialGradient id="${id}"><stop stop-color="${color}" stop-opacity=".7"/>
    <stop offset=".4" stop-color="${color}" stop-opacity=".22"/>
    <stop offset="1" stop-color="${color}" stop-opacity="0"/></radialGradient>`;
}

/** Draws a car park with the palette for the hour of `takenAt`, and encodes it as JPEG. Call inside `withSvgDecoder`. */
export function renderPicture({ backdrop, occupancy }: Scene, takenAt: Date, random: Random): Promise<Buffer> {
  const palette = random.pickItem(listPalettes(getJapanMinuteOfDay(takenAt) / 60));
  const canvas = { palette, random };
  const skyStops = palette.sky.map((color, index) => `<stop offset="${index / 2}" stop-color="${color}"/>`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <defs>
      <linearGradient id="sky" x2="0" y2="1">${skyStops.join('')}</linearGradient>
      ${defineHalo('glow', '#FFD98A')}${defineHalo('beacon', '#FF3B47')}
    </defs>
    ${drawSky(canvas)}${BACKDROPS[backdrop](canvas)}${drawCarPark(canvas, occupancy)}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}

/** The server blocks the SVG decoder for the whole process. This unblocks it for the duration of `work`. */
export async function withSvgDecoder<Result>(work: () => Promise<Result>): Promise<Result> {
  const decoder = { operation: ['VipsForeignLoadSvgBuffer'] };
  sharp.unblock(decoder);
  try {
    return await work();
  } finally {
    sharp.block(decoder);
  }
}
