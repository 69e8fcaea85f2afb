import { devicePhotoPicker } from '../devicePhotoPicker';

const mockFileUris = new Set<string>();

jest.mock('../pickJpeg', () => ({
  pickJpeg: async (_source, store) => ({ type: 'picked', photo: { uri: await store.persist('file:///cache/a.jpg') } }),
}));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return mockFileUris.has(this.uri);
    }
    create() {}
    delete() {
      if (!mockFileUris.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    }
    move(destination) {
      this.delete();
      mockFileUris.add(destination.uri);
    }
  }
  const { basename } = jest.requireActual('node:path').posix;
  return { File: Entry, Directory: Entry, Paths: { document: 'file:///documents', basename } };
});

const DRAFT_URI = 'file:///documents/draft-photos/a.jpg';

beforeAll(() => {
  globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
});
beforeEach(() => mockFileUris.clear());

it('moves a picked photo out of the cache directory', async () => {
  mockFileUris.add('file:///cache/a.jpg');

  expect(await devicePhotoPicker.pickPhoto('library')).toEqual({ type: 'picked', photo: { uri: DRAFT_URI } });
  expect([...mockFileUris]).toEqual([DRAFT_URI]);
});

it('uploads the file URI as the multipart field "file"', async () => {
  mockFileUris.add(DRAFT_URI);

  const body = await devicePhotoPicker.createUploadBody({ uri: DRAFT_URI });

  expect(body.getParts()).toMatchObject([
    { fieldName: 'file', uri: DRAFT_URI, headers: { 'content-type': 'image/jpeg' } },
  ]);
});

it('finds a draft photo after the document directory has moved', async () => {
  mockFileUris.add(DRAFT_URI);

  const body = await devicePhotoPicker.createUploadBody({ uri: 'file:///old-documents/draft-photos/a.jpg' });

  expect(body.getParts()).toMatchObject([{ uri: DRAFT_URI }]);
});

it('previews a draft photo after the document directory has moved', () => {
  expect(devicePhotoPicker.getPreviewUri({ uri: 'file:///old-documents/draft-photos/a.jpg' })).toBe(DRAFT_URI);
});

it('rejects the upload of a missing file', async () => {
  await expect(devicePhotoPicker.createUploadBody({ uri: DRAFT_URI })).rejects.toThrow('does not exist');
});

it('deletes a photo idempotently', async () => {
  mockFileUris.add(DRAFT_URI);

  await devicePhotoPicker.deletePhoto({ uri: DRAFT_URI });
  await devicePhotoPicker.deletePhoto({ uri: DRAFT_URI });

  expect(mockFileUris.size).toBe(0);
});
