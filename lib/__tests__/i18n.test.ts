import { en } from '@/locales/en';
import { ja } from '@/locales/ja';

import { createI18n } from '../i18n';

/** Maps each key path to the sorted interpolation variables of its text. */
function collectVariables(catalog: object, prefix = ''): [string, string[]][] {
  return Object.entries(catalog).flatMap(([key, value]): [string, string[]][] => {
    if (typeof value !== 'string') return collectVariables(value, `${prefix}${key}.`);
    return key.endsWith('_one') ? [] : [[prefix + key, [...new Set(value.match(/{{\w+}}/g))].sort()]];
  });
}

it('interpolates the same variables in both languages', () => {
  expect(Object.fromEntries(collectVariables(ja))).toEqual(Object.fromEntries(collectVariables(en)));
});

it.each([en, ja])('contains the link text once in the disclaimer', ({ common }) => {
  expect(common.disclaimer.split(common.disclaimerLink)).toHaveLength(2);
});

it.each(['<b>&', '$t(common.back)', '{{date}}'])('interpolates the user text %s unchanged', (text) => {
  expect(createI18n('en').t('errors.RESTRICTED', { date: text })).toBe(`Your account is restricted until ${text}`);
});
