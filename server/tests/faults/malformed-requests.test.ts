import fc from 'fast-check';
import { describe, expect } from 'vitest';
import { expectSuccess, type TestResponse } from '../support/client.js';
import { createImage } from '../support/images.js';
import { NEW_REST_AREA } from '../support/scenarios.js';
import {
  assertForMalformedValues,
  generateObject,
  listFieldNames,
  openApiDocument,
  type JsonSchema,
  type KnownValues,
} from './support/arbitraries.js';
import { it, type ServerProcess } from './support/deployment.js';

type Route = (typeof routes)[number];
type Fields = Record<string, unknown>;

const routes = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, { operationId, parameters = [], requestBody }]) => {
    const parameterSchema: JsonSchema = {
      properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
      required: parameters.filter((parameter) => parameter.in === 'path').map(({ name }) => name),
    };
    const bodySchema = requestBody?.content['application/json']?.schema;
    return { operationId, method: method.toUpperCase(), path, parameterSchema, bodySchema };
  }),
);

const formatParameter = (value: unknown) => (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();

function formatUrl({ path }: Route, parameters: Fields) {
  const entries = Object.entries(parameters).filter(([, value]) => value !== undefined);
  const query = entries
    .filter(([name]) => !path.includes(`{${name}}`))
    .map(([name, value]) => [name, formatParameter(value)]);
  const pathname = path.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(formatParameter(parameters[name] ?? null)));
  return `${pathname}?${new URLSearchParams(query as [string, string][])}`;
}

/** Creates what a route can refer to, so that a request gets as far as its malformed part allows. */
async function createTargets(server: ServerProcess, { path, operationId }: Route) {
  // Renews the quotas that earlier tests have used.
  await expectSuccess(server.guest.post('/dev/clock', { advanceSeconds: 3600 }));
  const [admin, member] = await Promise.all([server.createMember('admin'), server.createMember()]);
  const author = path.endsWith('/reports') ? member : admin;
  const post = await author.addMessage();
  const comment = await author.addComment(post.id);
  const restAreaId = operationId.toLowerCase();
  await admin.post('/admin/rest-areas', { ...NEW_REST_AREA, id: restAreaId });

  const idsByCollection: KnownValues = { posts: post.id, comments: comment.id, users: member.id };
  const collection = /([\w-]+)\/{id}/.exec(path)?.[1] ?? '';
  const knownValues: KnownValues = {
    ...(collection && { id: idsByCollection[collection] ?? restAreaId }),
    restAreaId,
    userId: member.id,
    targetType: 'post',
    targetId: post.id,
    kind: 'chat',
    congestion: null,
    openState: null,
    photoUrl: null,
    avatarUrl: null,
    officialUrl: 'https://example.com',
    idToken: 'dev:driver',
    receipt: 'dev-receipt:1',
    rewardToken: `dev-reward:${admin.id}:1`,
  };
  return { admin, knownValues };
}

function expectNoServerError({ status, body }: TestResponse) {
  expect(status, JSON.stringify(body)).toBeLessThan(500);
  // Node answers an oversize URL by itself, without a body.
  if (status >= 400 && status !== 431) expect(body).toMatchObject({ code: expect.any(String) });
}

describe('no 5xx and no crash', () => {
  it.for(routes)('for malformed input to $method $path', async (route, { sharedServer }) => {
    const { method, parameterSchema, bodySchema } = route;
    const { knownValues, ...targets } = await createTargets(sharedServer, route);
    let { admin } = targets;
    const inputs = fc.record({
      parameters: generateObject(parameterSchema, knownValues),
      body: bodySchema ? generateObject(bodySchema, knownValues) : fc.constant(undefined),
    });

    async function sendRequest(parameters: Fields, body: unknown) {
      const response = await admin.request(method, formatUrl(route, parameters), body);
      expectNoServerError(response);
      // Signing out and deleting the account end the session.
      if (response.status === 401) admin = await sharedServer.createMember('admin');
    }

    for (const name of listFieldNames(parameterSchema)) {
      await assertForMalformedValues(inputs, ({ parameters, body }, value) =>
        sendRequest({ ...parameters, [name]: value }, body),
      );
    }
    for (const name of bodySchema ? listFieldNames(bodySchema) : []) {
      await assertForMalformedValues(inputs, ({ parameters, body }, value) =>
        sendRequest(parameters, { ...body, [name]: value }),
      );
    }
    // The whole body, or for a route without a body an undeclared parameter.
    await assertForMalformedValues(inputs, ({ parameters }, value) =>
      method === 'GET' ? sendRequest({ ...parameters, extra: value }, undefined) : sendRequest(parameters, value),
    );
  });

  it('for a multipart upload with corrupted or missing bytes', async ({ sharedServer }) => {
    const member = await sharedServer.createMember();
    const upload = Buffer.concat([
      Buffer.from('--b\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n'),
      await createImage().jpeg().toBuffer(),
      Buffer.from('\r\n--b--\r\n'),
    ]);
    const edits = [fc.nat(upload.length), fc.nat(upload.length), fc.uint8Array({ maxLength: 8 })] as const;

    await fc.assert(
      fc.asyncProperty(...edits, async (start, removedCount, insertedBytes) => {
        const body = Buffer.concat([upload.subarray(0, start), insertedBytes, upload.subarray(start + removedCount)]);
        const headers = { 'Content-Type': 'multipart/form-data; boundary=b' };
        expectNoServerError(await member.fetchPath('/media', { method: 'POST', headers, body }));
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});
