import { hasPremium } from '../premium';

const NOW_MS = Date.parse('2027-01-09T12:00:00.000Z');

it.each([
  ['a guest', null, false],
  ['a subscriber', { subscriptionActive: true, premiumUntil: null }, true],
  ['a pass with 1 ms left', { subscriptionActive: false, premiumUntil: '2027-01-09T12:00:00.001Z' }, true],
  ['a pass that ends now', { subscriptionActive: false, premiumUntil: '2027-01-09T12:00:00.000Z' }, false],
])('decides premium for %s', (_name, user, expectedResult) => {
  expect(hasPremium(user, NOW_MS)).toBe(expectedResult);
});
