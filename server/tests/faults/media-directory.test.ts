import { mkdir, rm, writeFile } from 'node:fs/promises';
import { describe, expect } from 'vitest';
import { ApiError } from '../../src/common/errors.js';
import { expectSuccess } from '../support/client.js';
import { createImage } from '../support/images.js';
import { listMediaFiles, runConcurrently } from '../support/scenarios.js';
import { it, startTestServer, type TestMember, type TestServer } from '../support/server.js';

async function uploadPhoto(member: TestMember) {
  return member.uploadFile(await createImage().jpeg().toBuffer());
}

/** Replaces the directory with a file, because permissions do not apply to root. */
async function makeUnwritable({ mediaDirectory }: TestServer) {
  await rm(mediaDirectory, { recursive: true });
  await writeFile(mediaDirectory, '');
}

/** Makes each write of files wait until `resume`. */
function pauseSaving({ services: { mediaStore } }: TestServer) {
  const { save } = mediaStore;
  const resolvers: (() => void)[] = [];
  mediaStore.save = (...args) => new Promise<void>((resolve) => resolvers.push(resolve)).then(() => save(...args));
  return {
    waitForWrites: (count: number) => expect.poll(() => resolvers.length).toBe(count),
    resume: () => resolvers.forEach((resolve) => resolve()),
  };
}

describe('with an unwritable media directory', () => {
  it('an upload gets an error that names the storage', async ({ server, member }) => {
    await makeUnwritable(server);

    expect(await uploadPhoto(member)).toMatchObject({ status: 503, body: { code: 'STORAGE_UNAVAILABLE' } });
  });

  it('the same draft can be sent once the directory is repaired', async ({ server, member }) => {
    await makeUnwritable(server);
    await uploadPhoto(member);
    await rm(server.mediaDirectory);
    await mkdir(server.mediaDirectory);

    const photoUrl = await member.addPhoto();
    await member.addStatus('daikoku', { congestion: 'full', photoUrl });

    expect(await server.guest.get(photoUrl)).toMatchObject({ status: 200 });
  });
});

describe('an upload', () => {
  it('that fails after writing a file leaves none beyond 24 hours', async ({ server, member }) => {
    const { mediaStore } = server.services;
    const { save } = mediaStore;
    mediaStore.save = async (...args) => {
      await save(...args);
      throw new ApiError('STORAGE_UNAVAILABLE', 'the disk is full');
    };
    await uploadPhoto(member);

    server.clock.advanceHours(24);
    await server.runJob('delete-unused-media');

    expect(await listMediaFiles(server)).toEqual([]);
  });

  it('that waits for the storage holds no database connection', async () => {
    const server = await startTestServer({ env: { DATABASE_POOL_SIZE: '2' } });
    const saving = pauseSaving(server);
    const uploads = runConcurrently(2, async () => uploadPhoto(await server.createMember()));
    await saving.waitForWrites(2);

    const response = await server.guest.get('/health');

    saving.resume();
    await uploads;
    expect(response).toMatchObject({ status: 200 });
  });

  it('that outlasts the erasure of its account leaves no file', async ({ server, member }) => {
    const saving = pauseSaving(server);
    const upload = uploadPhoto(member);
    await saving.waitForWrites(1);
    await expectSuccess(member.delete('/me'));
    await server.runQueuedJobs();

    saving.resume();

    expect(await upload).toMatchObject({ status: 401 });
    expect(await listMediaFiles(server)).toEqual([]);
  });
});
