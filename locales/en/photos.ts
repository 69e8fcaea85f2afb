export const photos = {
  add: 'Add a photo',
  camera: 'Camera',
  library: 'Library',
  remove: 'Remove photo',
  attached: 'Attached photo',
  uploading: 'Uploading photo',
  unreadable: 'That photo couldn’t be opened. Try another one.',
  denied: {
    camera: { title: 'Camera access is off', message: 'Allow Aiteru to use the camera in your phone’s settings.' },
    library: { title: 'Photo access is off', message: 'Allow Aiteru to use your photos in your phone’s settings.' },
  },
};
