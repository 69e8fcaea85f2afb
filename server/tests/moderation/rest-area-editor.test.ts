import { describe, expect } from 'vitest';
import { NEW_REST_AREA } from '../support/scenarios.js';
import { it } from '../support/server.js';

describe('the rest area editor', () => {
  it('adds a rest area to the list at its sortOrder, live', async ({ server, admin }) => {
    const socket = await server.guest.connectSocket();

    await admin.post('/admin/rest-areas', NEW_REST_AREA);

    await socket.waitForEvent('status:update', { ...NEW_REST_AREA, status: 'unknown' });
    expect((await server.guest.get('/rest-areas')).body.restAreas[0]).toMatchObject(NEW_REST_AREA);
  });

  it('refuses an id that is taken', async ({ admin }) => {
    expect(await admin.post('/admin/rest-areas', { ...NEW_REST_AREA, id: 'daikoku' })).toMatchObject({
      status: 409,
      body: { code: 'REST_AREA_EXISTS', field: 'id' },
    });
  });

  it.for<[string, unknown]>([
    ['id', 'Yoyogi PA'],
    ['name', ' '],
    ['lat', 91],
    ['lng', '139'],
    ['sortOrder', 2 ** 31],
    ['officialUrl', 'javascript:alert(1)'],
    ['officialUrl', 'https://example.com/\0'],
  ])('names the field %s when it is %j', async ([field, value], { admin }) => {
    expect(await admin.post('/admin/rest-areas', { ...NEW_REST_AREA, [field]: value })).toMatchObject({
      status: 400,
      body: { field },
    });
  });

  it('edits a rest area, but never its id', async ({ server, admin }) => {
    await admin.put('/admin/rest-areas/daikoku', NEW_REST_AREA);

    expect(await server.guest.getRestArea('daikoku')).toMatchObject({ ...NEW_REST_AREA, id: 'daikoku' });
  });

  it('answers 404 for an unknown rest area', async ({ admin }) => {
    expect(await admin.put('/admin/rest-areas/ebina', NEW_REST_AREA)).toMatchObject({ status: 404 });
  });
});

describe('an inactive rest area', () => {
  const INACTIVE = { ...NEW_REST_AREA, active: false };

  it('leaves the public list, live', async ({ server, admin }) => {
    const socket = await server.guest.connectSocket();

    await admin.put('/admin/rest-areas/daikoku', INACTIVE);

    await socket.waitForEvent('status:update', { id: 'daikoku', active: false });
    expect((await server.guest.get('/rest-areas')).body.restAreas).toHaveLength(9);
  });

  it("stays in the administrators' list", async ({ admin }) => {
    await admin.put('/admin/rest-areas/daikoku', INACTIVE);

    expect((await admin.get('/admin/rest-areas')).body.restAreas).toContainEqual({ ...INACTIVE, id: 'daikoku' });
  });

  it('refuses posts', async ({ member, admin }) => {
    await admin.put('/admin/rest-areas/daikoku', INACTIVE);

    expect(await member.createChatPost('daikoku', { text: 'Hi' })).toMatchObject({
      status: 409,
      body: { code: 'REST_AREA_INACTIVE' },
    });
  });
});
