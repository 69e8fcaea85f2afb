import { getDistanceKm, type Coordinates } from './distance';

export const SORT_MODES = ['featured', 'distance', 'name'] as const;
export type SortMode = (typeof SORT_MODES)[number];

interface Sortable extends Coordinates {
  id: string;
  name: string;
  nameKana: string;
  sortOrder: number;
}

export function sortByFeaturedOrder<Item extends Sortable>(restAreas: Item[]): Item[] {
  return [...restAreas].sort((a, b) => a.sortOrder - b.sortOrder || a.id.localeCompare(b.id));
}

/** Japanese names sort by their kana reading, because kanji have no alphabetical order. */
export function sortByName<Item extends Sortable>(restAreas: Item[], language: string): Item[] {
  const field = language === 'ja' ? 'nameKana' : 'name';
  return [...restAreas].sort((a, b) => a[field].localeCompare(b[field], language));
}

export function sortByDistance<Item extends Coordinates>(restAreas: Item[], origin: Coordinates): Item[] {
  return [...restAreas].sort((a, b) => getDistanceKm(origin, a) - getDistanceKm(origin, b));
}
