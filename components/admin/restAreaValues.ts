import type { TFunction } from 'i18next';
import { boolean, object, string, type ObjectSchema, type StringSchema } from 'yup';

import type { RestAreaRecord } from '@/api/generated';
import { parseDecimal } from '@/lib/number';
import { createTextSchema } from '@/lib/text';

export type RestAreaTextField = Exclude<keyof RestAreaRecord, 'active'>;

/** A rest area as the editor's fields hold it. */
export type RestAreaValues = Record<RestAreaTextField, string> & { active: boolean };

const NAME_LIMITS = { minLength: 1, maxLength: 60 };
const ROUTE_LIMITS = { minLength: 0, maxLength: 60 };
const MAX_ID_LENGTH = 40;
const MAX_URL_LENGTH = 500;
const MAX_SORT_ORDER = 9999;
/** Leaves room to order another rest area in between. */
const SORT_ORDER_STEP = 10;
const ID_PATTERN = /^[a-z0-9]+(-[a-z0-9]+)*$/;

function normalizeAscii(text: string): string {
  return text.normalize('NFKC').trim();
}

/** `isAllowed` receives NaN for text that is not a number. */
function createNumberSchema(message: string, isAllowed: (value: number) => boolean): StringSchema<string> {
  return string()
    .defined()
    .test('number', message, (text) => isAllowed(parseDecimal(text)));
}

export function createRestAreaSchema(t: TFunction): ObjectSchema<RestAreaValues> {
  return object({
    name: createTextSchema(NAME_LIMITS, t),
    nameJa: createTextSchema(NAME_LIMITS, t),
    nameKana: createTextSchema(NAME_LIMITS, t),
    route: createTextSchema(ROUTE_LIMITS, t),
    routeJa: createTextSchema(ROUTE_LIMITS, t),
    lat: createNumberSchema(t('admin.editor.errors.lat'), (lat) => Math.abs(lat) <= 90),
    lng: createNumberSchema(t('admin.editor.errors.lng'), (lng) => Math.abs(lng) <= 180),
    id: string()
      .defined()
      .transform((text: string) => normalizeAscii(text).toLowerCase())
      .max(MAX_ID_LENGTH, t('errors.TEXT_TOO_LONG', { maxLength: MAX_ID_LENGTH }))
      .matches(ID_PATTERN, t('admin.editor.errors.id')),
    sortOrder: createNumberSchema(
      t('admin.editor.errors.sortOrder', { max: MAX_SORT_ORDER }),
      (sortOrder) => Number.isInteger(sortOrder) && sortOrder >= 0 && sortOrder <= MAX_SORT_ORDER,
    ),
    officialUrl: string()
      .defined()
      .transform(normalizeAscii)
      .max(MAX_URL_LENGTH, t('errors.TEXT_TOO_LONG', { maxLength: MAX_URL_LENGTH }))
      .matches(/^https?:\/\/\S+$/i, { message: t('admin.editor.errors.officialUrl'), excludeEmptyString: true }),
    active: boolean().defined(),
  });
}

/** The values of a new rest area, which is ordered after `records`. */
export function createEmptyValues(records: RestAreaRecord[]): RestAreaValues {
  const lastSortOrder = Math.max(0, ...records.map(({ sortOrder }) => sortOrder));
  const sortOrder = String(lastSortOrder + SORT_ORDER_STEP);
  return {
    id: '',
    name: '',
    nameJa: '',
    nameKana: '',
    route: '',
    routeJa: '',
    lat: '',
    lng: '',
    officialUrl: '',
    sortOrder,
    active: true,
  };
}

export function formatRecord({ lat, lng, sortOrder, officialUrl, ...fields }: RestAreaRecord): RestAreaValues {
  return {
    ...fields,
    lat: String(lat),
    lng: String(lng),
    sortOrder: String(sortOrder),
    officialUrl: officialUrl ?? '',
  };
}

/** `values` must have passed the schema. */
export function parseValues({ lat, lng, sortOrder, officialUrl, ...fields }: RestAreaValues): RestAreaRecord {
  return {
    ...fields,
    lat: parseDecimal(lat),
    lng: parseDecimal(lng),
    sortOrder: parseDecimal(sortOrder),
    officialUrl: officialUrl === '' ? null : officialUrl,
  };
}
