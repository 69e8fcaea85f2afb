import { parseDecimal } from '../number';

it.each([
  ['35.46154', 35.46154],
  ['１３９．６７９５７', 139.67957],
  ['３５。５', 35.5],
  ['35,5', 35.5],
  ['ー１２', -12],
  ['−0.5', -0.5],
  ['\u300010 ', 10],
])('parses %j as %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

it.each(['', ' ', 'north', '1e3', '0x10', '35.4, 139.6', '1.2.3', 'Infinity'])('returns NaN for %j', (text) => {
  expect(parseDecimal(text)).toBeNaN();
});
