import { createClockStore } from '../clockStore';

const PHONE_TIME_MS = Date.parse('2027-01-10T03:00:00Z');

beforeEach(() => jest.useFakeTimers({ now: PHONE_TIME_MS }));
afterEach(() => jest.useRealTimers());

it('follows the server when the clock of the phone is wrong', () => {
  const store = createClockStore();
  store.getState().setServerTime(PHONE_TIME_MS + 3_600_000);

  jest.advanceTimersByTime(1000);
  store.getState().tick();

  expect(store.getState().nowMs).toBe(PHONE_TIME_MS + 3_601_000);
});

it('ignores the small difference that a slow response causes', () => {
  const store = createClockStore();

  store.getState().setServerTime(PHONE_TIME_MS - 5000);

  expect(store.getState().nowMs).toBe(PHONE_TIME_MS);
});
