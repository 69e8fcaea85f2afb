import { describe, expect } from 'vitest';
import { START_TIME } from '../support/clock.js';
import { NEW_REST_AREA, restrictMember } from '../support/scenarios.js';
import { it } from '../support/server.js';

describe('the audit log', () => {
  it('records each administrator action with actor and time', async ({ server, member, admin }) => {
    const post = await member.addMessage();

    await admin.post(`/admin/reports/post/${post.id}/dismiss`);
    await admin.post(`/admin/reports/post/${post.id}/remove`);
    await restrictMember(admin, member);
    await admin.delete(`/admin/users/${member.id}/restriction`);
    await admin.post('/admin/rest-areas', NEW_REST_AREA);
    await admin.put('/admin/rest-areas/yoyogi', NEW_REST_AREA);

    const entries = await server.queryRows(
      'SELECT action, target_id FROM audit_log WHERE actor_id = $1 AND created_at = $2 ORDER BY id',
      [admin.id, START_TIME],
    );
    expect(entries.map(Object.values)).toEqual([
      ['dismissReports', post.id],
      ['removeContent', post.id],
      ['restrictUser', member.id],
      ['liftRestriction', member.id],
      ['createRestArea', 'yoyogi'],
      ['updateRestArea', 'yoyogi'],
    ]);
  });
});
