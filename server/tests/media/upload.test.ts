import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { MAX_PHOTO_BYTES } from '../../src/media/image.js';
import { expectSuccess } from '../support/client.js';
import { createImage } from '../support/images.js';
import { countStatuses } from '../support/scenarios.js';
import { it, type TestMember } from '../support/server.js';

/** Uploads and attaches an image, and returns the bytes that the server serves for it. */
async function publishImage(member: TestMember, content: Buffer) {
  const { url } = await expectSuccess<{ url: string }>(member.uploadFile(content));
  const post = await member.addMessage('', { photoUrl: url });
  return {
    full: await expectSuccess<Buffer>(member.get(url)),
    thumbnail: await expectSuccess<Buffer>(member.get(`${post.thumbnailUrl}`)),
  };
}

/** A landscape file whose left half is white. Orientation 6 turns that half to the top of a portrait photo. */
async function createRotatedPhotoWithLocation() {
  const whiteHalf = await createImage(400, 600).linear(0, 255).png().toBuffer();
  return createImage(800, 600)
    .composite([{ input: whiteHalf, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Make: 'TestCamera' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 27/1 41/1' } })
    .jpeg()
    .toBuffer();
}

describe('an uploaded photo', () => {
  it('is upright in both sizes', async ({ member }) => {
    const served = await publishImage(member, await createRotatedPhotoWithLocation());

    for (const bytes of Object.values(served)) {
      const { data, info } = await sharp(bytes).greyscale().raw().toBuffer({ resolveWithObject: true });
      expect(info.width / info.height).toBe(3 / 4);
      expect(data[info.width - 1]).toBeGreaterThan(250);
      expect(data.at(-info.width)).toBeLessThan(150);
    }
  });

  it('has no metadata in either size', async ({ member }) => {
    const original = await createRotatedPhotoWithLocation();
    expect(original.includes('TestCamera')).toBe(true);

    const served = await publishImage(member, original);

    for (const bytes of Object.values(served)) {
      const { exif, xmp, iptc, icc } = await sharp(bytes).metadata();
      expect({ exif, xmp, iptc, icc }).toEqual({});
    }
  });

  it('is reduced to a long edge of 1600 px, with a thumbnail of 480 px', async ({ member }) => {
    const { full, thumbnail } = await publishImage(member, await createImage(4000, 3000).jpeg().toBuffer());

    expect(await sharp(full).metadata()).toMatchObject({ width: 1600, height: 1200 });
    expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 480, height: 360 });
  });

  it.for(['jpeg', 'png', 'webp'] as const)(
    'is served as a JPEG, not enlarged, from a small %s',
    async (format, { member }) => {
      const { full } = await publishImage(member, await createImage(64, 48).toFormat(format).toBuffer());

      expect(await sharp(full).metadata()).toMatchObject({ format: 'jpeg', width: 64, height: 48 });
    },
  );

  it('may have exactly 2 MB', async ({ member }) => {
    const paddedImage = Buffer.concat([await createImage().jpeg().toBuffer()], MAX_PHOTO_BYTES);

    expect(await member.uploadFile(paddedImage)).toMatchObject({ status: 201 });
  });
});

describe('an upload is refused', () => {
  it.for([1, 100_000, 10_000_000])('with 413 at %i bytes over 2 MB', async (excessBytes, { member }) => {
    const response = await member.uploadFile(new Uint8Array(MAX_PHOTO_BYTES + excessBytes));

    expect(response).toMatchObject({ status: 413, body: { code: 'PAYLOAD_TOO_LARGE' } });
  });

  it.for<[string, () => string | Promise<Buffer>]>([
    ['an SVG', () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><rect width="9" height="9"/></svg>'],
    ['a text file', () => 'not an image'],
    ['an empty file', () => ''],
    ['a GIF', () => createImage().gif().toBuffer()],
    ['a TIFF', () => createImage().tiff().toBuffer()],
    ['a truncated JPEG', async () => (await createImage(800, 600).jpeg().toBuffer()).subarray(0, 1000)],
    ['an image over 50 megapixels', () => createImage(7100, 7100).png({ compressionLevel: 3 }).toBuffer()],
  ])('with 415 for %s named .jpg', async ([, createContent], { member }) => {
    expect(await member.uploadFile(await createContent())).toMatchObject({
      status: 415,
      body: { code: 'UNSUPPORTED_MEDIA_TYPE' },
    });
  });

  it.for([
    ['truncated multipart', '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc'],
    ['a text field in place of the file', '--b\r\nContent-Disposition: form-data; name="file"\r\n\r\nabc\r\n--b--\r\n'],
  ])('with 400 for %s', async ([, body], { member }) => {
    const headers = { 'Content-Type': 'multipart/form-data; boundary=b' };

    expect(await member.fetchPath('/media', { method: 'POST', headers, body })).toMatchObject({
      status: 400,
      body: { code: 'VALIDATION_FAILED' },
    });
  });

  it('with 401 for a guest, without breaking the connection', async ({ server }) => {
    const responses = [];

    for (let attempt = 0; attempt < 10; attempt++) {
      responses.push(await server.guest.uploadFile(new Uint8Array(MAX_PHOTO_BYTES)));
    }

    expect(countStatuses(responses)).toEqual({ 401: 10 });
  });
});
