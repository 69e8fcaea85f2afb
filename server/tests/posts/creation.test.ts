import { describe, expect } from 'vitest';
import type { NewPost } from '../../src/posts/schemas.js';
import { START_TIME } from '../support/clock.js';
import { countStatuses, restrictMember, runConcurrently } from '../support/scenarios.js';
import { it } from '../support/server.js';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

describe('a new post', () => {
  it('appears in the chat with its reported status', async ({ server, member }) => {
    await member.addStatus('daikoku', { congestion: 'crowded', text: 'Filling up' });

    expect((await server.guest.getPostPage()).posts).toMatchObject([
      {
        kind: 'status',
        congestion: 'crowded',
        openState: null,
        text: 'Filling up',
        author: { id: member.id, nickname: member.user.nickname },
        createdAt: START_TIME.toISOString(),
      },
    ]);
  });

  it.for<Partial<NewPost>>([
    { kind: 'status' },
    { kind: 'status', congestion: 'full', openState: 'open' },
    { kind: 'chat', congestion: 'full', text: 'Hello' },
  ])('is refused as %j', async (post, { member }) => {
    expect(await member.createChatPost('daikoku', post)).toMatchObject({
      status: 400,
      body: { code: 'VALIDATION_FAILED' },
    });
  });

  it('needs an existing rest area', async ({ member }) => {
    expect(await member.createChatPost('ebina', { text: 'Hello' })).toMatchObject({ status: 404 });
  });
});

describe('the text of a post', () => {
  it.for([
    ['500 family emoji', FAMILY_EMOJI.repeat(500)],
    ['500 flags', '🇯🇵'.repeat(500)],
    ['full-width text and line breaks', '大黒ＰＡ\n満車です'],
    ['markup and SQL', `<script>alert(1)</script>'; DROP TABLE posts; --`],
  ])('is stored unchanged with %s', async ([, text], { member }) => {
    expect(await member.createChatPost('daikoku', { text })).toMatchObject({ status: 201, body: { text } });
  });

  it('is trimmed, ideographic spaces included', async ({ member }) => {
    expect(await member.addMessage('\u3000 満車\u3000です \n')).toMatchObject({ text: '満車\u3000です' });
  });

  it.for<[string, string, object]>([
    ['501 family emoji', FAMILY_EMOJI.repeat(501), { code: 'TEXT_TOO_LONG', maxLength: 500 }],
    ['one character of 8,001 code units', `a${'\u0301'.repeat(8000)}`, { code: 'TEXT_TOO_LONG' }],
    ['three ideographic spaces', '\u3000\u3000\u3000', { code: 'TEXT_BLANK' }],
    ['zero-width characters', '\u200b \u200d\u2060\ufeff', { code: 'TEXT_BLANK' }],
    ['NUL', 'a\0b', { code: 'VALIDATION_FAILED' }],
    ['a lone surrogate', 'a\ud83d', { code: 'VALIDATION_FAILED' }],
  ])('is refused with %s', async ([, text, expectedError], { member }) => {
    expect(await member.createChatPost('daikoku', { text })).toMatchObject({
      status: 400,
      body: { field: 'text', ...expectedError },
    });
  });

  it('is limited to 200 characters in a status post', async ({ member }) => {
    const tooLong = await member.createStatusPost('daikoku', { congestion: 'full', text: '満'.repeat(201) });
    const atLimit = await member.createStatusPost('daikoku', { congestion: 'full', text: '満'.repeat(200) });

    expect(tooLong).toMatchObject({ status: 400, body: { code: 'TEXT_TOO_LONG', field: 'text', maxLength: 200 } });
    expect(atLimit.status).toBe(201);
  });
});

describe('a replay of an idempotency key', () => {
  const POST = { congestion: 'full', idempotencyKey: 'key-1' } as const;

  it('returns the original, although the limit is used up', async ({ member }) => {
    const original = await member.addStatus('daikoku', POST);

    expect(await member.createStatusPost('daikoku', POST)).toMatchObject({ status: 201, body: original });
  });

  it('returns the original with its photo', async ({ member }) => {
    const post = { ...POST, photoUrl: await member.addPhoto() };
    const original = await member.addStatus('daikoku', post);

    expect(await member.addStatus('daikoku', post)).toEqual(original);
  });

  it('returns the original after a restriction', async ({ member, admin }) => {
    const original = await member.addStatus('daikoku', POST);
    await restrictMember(admin, member);

    expect(await member.addStatus('daikoku', POST)).toEqual(original);
  });

  it('uses no quota, even when concurrent', async ({ server, member }) => {
    const responses = await runConcurrently(40, () =>
      member.createChatPost('daikoku', { text: 'Hi', idempotencyKey: 'a' }),
    );

    expect(countStatuses(responses)).toEqual({ 201: 40 });
    expect((await server.guest.getPostPage()).posts).toHaveLength(1);
  });

  it('is a new post for another member', async ({ server, member }) => {
    const otherMember = await server.createMember();
    await member.addStatus('daikoku', POST);

    expect(await otherMember.addStatus('daikoku', POST)).toMatchObject({ userId: otherMember.id });
  });
});
