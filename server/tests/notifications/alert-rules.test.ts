import { describe, expect, it } from 'vitest';
import { isAlertingChange, shouldSendAlert } from '../../src/notifications/alert-rules.js';
import { isWithinQuietHours } from '../../src/notifications/quiet-hours.js';

function parseJapanTime(time) {
  return new Date(`2027-01-09T${time}+09:00`);
}

describe('isWithinQuietHours', () => {
  it.each([
    ['21:59:59', '22:00', '07:00', false],
    ['22:00', '22:00', '07:00', true],
    ['00:00', '22:00', '07:00', true],
    ['06:59:59', '22:00', '07:00', true],
    ['07:00', '22:00', '07:00', false],
    ['08:59', '09:00', '17:00', false],
    ['09:00', '09:00', '17:00', true],
    ['17:00', '09:00', '17:00', false],
    ['09:00', '09:00', '09:00', false],
    ['23:00', null, null, false],
  ])('%s in [%s, %s) is %s', (time, quietStart, quietEnd, expected) => {
    expect(isWithinQuietHours(parseJapanTime(time), { quietStart, quietEnd })).toBe(expected);
  });
});

describe('isAlertingChange', () => {
  const changedAt = parseJapanTime('20:00');

  it.each([
    [null, 'full', true],
    ['open', 'closed', true],
    ['full', 'closed', true],
    ['closed', 'full', true],
    ['full', 'open', true],
    ['closed', 'crowded', true],
    [null, 'open', false],
    ['open', 'crowded', false],
    ['crowded', 'open', false],
    ['closed', 'unknown', false],
  ] as const)('%s to %s is %s', (lastKnownStatus, status, expected) => {
    expect(isAlertingChange({ lastKnownStatus, unknownSince: null, status, changedAt })).toBe(expected);
  });

  it.each([
    ['08:00', true],
    ['07:59:59', false],
  ])('Closed, Unknown from %s, then Open at 20:00 is %s', (time, expected) => {
    const unknownSince = parseJapanTime(time);

    expect(isAlertingChange({ lastKnownStatus: 'closed', unknownSince, status: 'open', changedAt })).toBe(expected);
  });
});

describe('shouldSendAlert', () => {
  const now = parseJapanTime('20:50');
  const alert = {
    changedAt: now,
    lastSentAt: null,
    lastSentStatus: null,
    notifyFull: true,
    notifyOpen: true,
    followIndex: 1,
    isPremium: false,
    enabled: true,
    quietStart: null,
    quietEnd: null,
    pushTokens: ['token'],
  };

  it.each([
    ['full', 'notifyFull'],
    ['closed', 'notifyFull'],
    ['open', 'notifyOpen'],
    ['crowded', 'notifyOpen'],
  ] as const)('sends %s according to %s', (status, toggle) => {
    expect(shouldSendAlert({ ...alert, notifyFull: false, notifyOpen: false, [toggle]: true }, status, now)).toBe(true);
    expect(shouldSendAlert({ ...alert, [toggle]: false }, status, now)).toBe(false);
  });

  it.each([
    ['the master switch is off', { enabled: false }],
    ['the follow is paused', { followIndex: 2 }],
    ['there is no push token', { pushTokens: [] }],
    ['it is within quiet hours', { quietStart: '20:00', quietEnd: '21:00' }],
    ['the change is over an hour old', { changedAt: parseJapanTime('19:49') }],
  ])('drops the alert when %s', (_, overrides) => {
    expect(shouldSendAlert({ ...alert, ...overrides }, 'full', now)).toBe(false);
  });

  const afterFullAlert = { ...alert, lastSentAt: parseJapanTime('20:20'), lastSentStatus: 'full' as const };

  it('drops a deferred alert that repeats the last status sent', () => {
    expect(shouldSendAlert({ ...afterFullAlert, changedAt: parseJapanTime('20:35') }, 'full', now)).toBe(false);
  });

  it('sends the same status again for a change after the cooldown', () => {
    expect(shouldSendAlert(afterFullAlert, 'full', now)).toBe(true);
  });
});
