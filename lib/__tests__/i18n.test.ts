import { en } from '@/locales/en';
import { ja } from '@/locales/ja';

import { createI18n } from '../i18n';

/** Lists each interpolation variable with the path of its key, as "errors.RESTRICTED {{date}}". */
function listVariables(catalog: object, prefix = ''): string[] {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string'
      ? (value.match(/{{\w+}}/g) ?? []).map((variable) => `${prefix}${key} ${variable}`)
      : listVariables(value, `${prefix}${key}.`),
  );
}

it('uses no variable in Japanese that the English text lacks', () => {
  const englishVariables = listVariables(en);

  expect(listVariables(ja).filter((variable) => !englishVariables.includes(variable))).toEqual([]);
});

it.each([en, ja])('contains the link text once in the disclaimer', ({ common }) => {
  expect(common.disclaimer.split(common.disclaimerLink)).toHaveLength(2);
});

it.each(['<b>&', '$t(common.back)', '{{date}}'])('interpolates the user text %s unchanged', (text) => {
  expect(createI18n('en').t('errors.RESTRICTED', { date: text })).toBe(`Your account is restricted until ${text}`);
});
