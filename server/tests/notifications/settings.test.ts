import { describe, expect } from 'vitest';
import { followRestAreas } from '../support/alerts.js';
import { claimReward } from '../support/premium.js';
import { it } from '../support/server.js';

const NIGHT_PREFS = { enabled: false, quietStart: '22:00', quietEnd: '07:00' };

async function listPausedFlags(member) {
  const { follows } = (await member.get('/me/follows')).body;
  return follows.map(({ restAreaId, isPaused }) => [restAreaId, isPaused]);
}

describe('follows', () => {
  const restAreaIds = ['umihotaru', 'shibaura', 'daikoku'];

  it('start with both toggles on', async ({ member }) => {
    expect((await member.put('/me/follows/daikoku', {})).body).toEqual({
      restAreaId: 'daikoku',
      notifyFull: true,
      notifyOpen: true,
      isPaused: false,
      createdAt: '2027-01-09T03:00:00.000Z',
    });
  });

  it('keep the toggle that an update omits', async ({ member }) => {
    await member.put('/me/follows/daikoku', { notifyFull: false });

    const response = await member.put('/me/follows/daikoku', { notifyOpen: false });

    expect(response.body).toMatchObject({ notifyFull: false, notifyOpen: false });
  });

  it('keep their order after an update', async ({ member }) => {
    await followRestAreas(member, [...restAreaIds, 'umihotaru']);

    expect(await listPausedFlags(member)).toEqual([
      ['umihotaru', false],
      ['shibaura', false],
      ['daikoku', true],
    ]);
  });

  it('beyond the second are paused, not deleted, when premium ends', async ({ server, member }) => {
    await claimReward(member);
    await followRestAreas(member, restAreaIds);
    expect(await listPausedFlags(member)).toContainEqual(['daikoku', false]);

    server.clock.advanceHours(24);

    expect(await listPausedFlags(member)).toContainEqual(['daikoku', true]);
  });

  it('resume when an older one is removed', async ({ member }) => {
    await followRestAreas(member, restAreaIds);

    await member.delete('/me/follows/umihotaru');

    expect(await listPausedFlags(member)).toEqual([
      ['shibaura', false],
      ['daikoku', false],
    ]);
  });

  it('are refused for an unknown rest area', async ({ member }) => {
    expect(await member.put('/me/follows/nowhere', {})).toMatchObject({ status: 404 });
  });

  it('are refused for an inactive rest area', async ({ member, admin }) => {
    await admin.put('/admin/rest-areas/daikoku', { ...(await admin.getRestArea()), active: false });

    expect((await member.put('/me/follows/daikoku', {})).body).toMatchObject({ code: 'REST_AREA_INACTIVE' });
  });
});

describe('notification preferences', () => {
  it('default to alerts on, without quiet hours', async ({ member }) => {
    expect((await member.get('/me/notification-prefs')).body).toEqual({
      enabled: true,
      quietStart: null,
      quietEnd: null,
    });
  });

  it('are saved', async ({ member }) => {
    await member.put('/me/notification-prefs', NIGHT_PREFS);

    expect((await member.get('/me/notification-prefs')).body).toEqual(NIGHT_PREFS);
  });

  it.for(['24:00', '7:00', '07:60', null])('refuse a quietEnd of %s', async (quietEnd, { member }) => {
    expect(await member.put('/me/notification-prefs', { ...NIGHT_PREFS, quietEnd })).toMatchObject({ status: 400 });
  });
});
