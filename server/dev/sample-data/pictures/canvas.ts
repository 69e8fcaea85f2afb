import type { Random } from '../random.js';
import type { Palette } from './palettes.js';

export const WIDTH = 960;
export const HEIGHT = 720;
export const HORIZON_Y = 400;
export const PAVEMENT_Y = 452;

export interface Canvas {
  palette: Palette;
  random: Random;
}

/** Concatenates the SVG that `draw` returns for each of `start`, `start + step`, ... below `end`. */
export function drawRange(start: number, end: number, step: number, draw: (value: number) => string): string {
  return Array.from({ length: Math.ceil((end - start) / step) }, (_, index) => draw(start + index * step)).join('');
}

export function drawRect(x: number, y: number, width: number, height: number, fill: string, opacity = 1): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function drawLine(path: string, stroke: string, width: number, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-opacity="${opacity}"/>`;
}

/** A lamp with its halo; nothing by day. */
export function drawLight({ palette }: Canvas, x: number, y: number, radius: number): string {
  if (!palette.hasLights) return '';
  return `<circle cx="${x}" cy="${y}" r="${radius * 7}" fill="url(#glow)"/>
    <circle cx="${x}" cy="${y}" r="${radius}" fill="#FFF6D8"/>`;
}
