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
  return [...restAreas].sort(
    (first, second) => first.sortOrder - second.sortOrder || first.id.localeCompare(second.id),
  );
}

/** Japanese names sort by their kana reading, because kanji have no alphabetical order. */
export function sortByName<Item extends Sortable>(restAreas: Item[], language: string): Item[] {
  const field = language === 'ja' ? 'nameKana' : 'name';
  return [...restAreas].sort((first, second) => first[field].localeCompare(second[field], language));
}

export function sortByDistance<Item extends Coordinates>(restAreas: Item[], origin: Coordinates): Item[] {
  return [...restAreas].sort((first, second) => getDistanceKm(origin, first) - getDistanceKm(origin, second));
}
