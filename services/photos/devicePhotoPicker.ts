import { Directory, File, Paths } from 'expo-file-system';

import type { LocalPhoto, PhotoPicker } from '../types';

import { pickJpeg, type JpegStore } from './pickJpeg';

// The system may empty the cache directory at any time, and a draft has to keep its photo.
function getDraftDirectory(): Directory {
  return new Directory(Paths.document, 'draft-photos');
}

// iOS moves the document directory when the app is updated, so only the file name of a stored URI stays valid.
function getDraftFile(photo: LocalPhoto): File {
  return new File(getDraftDirectory(), Paths.basename(photo.uri));
}

const draftStore: JpegStore = {
  getByteCount: async (temporaryUri) => new File(temporaryUri).size,
  async persist(temporaryUri) {
    getDraftDirectory().create({ idempotent: true });
    const draftFile = getDraftFile({ uri: temporaryUri });
    new File(temporaryUri).move(draftFile);
    return draftFile.uri;
  },
};

export const devicePhotoPicker: PhotoPicker = {
  pickPhoto: (source) => pickJpeg(source, draftStore),
  getPreviewUri: (photo) => getDraftFile(photo).uri,

  async createUploadBody(photo) {
    const file = getDraftFile(photo);
    // React Native would report a missing file as a network failure.
    if (!file.exists) throw new Error(`the draft photo ${file.uri} does not exist`);
    const body = new FormData();
    // React Native streams a part that has a `uri`; the DOM's FormData type does not describe it.
    body.append('file', { uri: file.uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
    return body;
  },
  async deletePhoto(photo) {
    const file = getDraftFile(photo);
    if (file.exists) {
      file.delete();
    }
  },
};
