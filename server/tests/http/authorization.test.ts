import { describe, expect } from 'vitest';
import openApiDocument from '../../openapi.json' with { type: 'json' };
import { createOpenApiDocument } from '../../src/api.js';
import { eventHandlers } from '../../src/realtime/client-events.js';
import type { TestClient } from '../support/client.js';
import { createImage } from '../support/images.js';
import { addPostWithPhoto, restrictMember } from '../support/scenarios.js';
import { it, type TestMember, type TestServer } from '../support/server.js';
import { EVENT_CASES, ROUTE_CASES, type Resources } from './authorization-table.js';

const operations = Object.entries(openApiDocument.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, { operationId }]) => ({
    operationId,
    method: method.toUpperCase(),
    path,
  })),
);

async function createContent(author: TestMember) {
  const post = await addPostWithPhoto(author);
  const comment = await author.addComment(post.id);
  return { postId: post.id, commentId: comment.id, mediaId: post.photoUrl.replace('/media/', '') };
}

async function collectOutcomes(
  server: TestServer,
  performAction: (client: TestClient, resources: Resources) => Promise<string>,
) {
  const [other, admin, owner, restricted, targetMember] = await Promise.all([
    server.createMember(),
    server.createAdmin(),
    server.createMember(),
    server.createMember(),
    server.createMember(),
  ]);
  const [ownerContent, restrictedContent] = await Promise.all([createContent(owner), createContent(restricted)]);
  await restrictMember(admin, restricted);
  const image = await createImage().jpeg().toBuffer();
  const performActionAs = (member: TestMember | null, content = ownerContent) =>
    performAction(member ?? server.guest, { ...content, actorId: member?.id, userId: targetMember.id, image });

  // The owner comes last, because a successful deletion would change what the others performAction on.
  return {
    guest: await performActionAs(null),
    other: await performActionAs(other),
    restricted: await performActionAs(restricted, restrictedContent),
    admin: await performActionAs(admin),
    owner: await performActionAs(owner),
  };
}

describe('the authorization table', () => {
  it('is checked against a current openapi.json', () => {
    expect(openApiDocument).toEqual(createOpenApiDocument());
  });

  it('has every route', () => {
    expect(Object.keys(ROUTE_CASES).sort()).toEqual(operations.map(({ operationId }) => operationId).sort());
  });

  it('has every socket event', () => {
    expect(Object.keys(EVENT_CASES).sort()).toEqual([...eventHandlers.keys()].sort());
  });
});

describe('each kind of user gets the expected outcome of', () => {
  it.for(operations)('$method $path', async ({ operationId, method, path }, { server }) => {
    const routeCase = ROUTE_CASES[operationId];

    const outcomes = await collectOutcomes(server, async (client, resources) => {
      const params = routeCase?.params?.(resources) ?? [];
      const url = params.reduce((template, value) => template.replace(/{\w+}/, value), path);
      const { status, body } = await client.request(method, url, routeCase?.body?.(resources));
      return status < 300 ? 'ok' : body.code;
    });

    expect(outcomes).toEqual(routeCase?.expected);
  });

  it.for(Object.entries(EVENT_CASES))('the socket event %s', async ([eventName, { expected, payload }], { server }) => {
    const outcomes = await collectOutcomes(server, async (client) => {
      const ack = await (await client.connectSocket()).emit(eventName, payload());
      return ack.ok ? 'ok' : ack.code;
    });

    expect(outcomes).toEqual(expected);
  });
});
