import sharp from 'sharp';

export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: '#3366cc' } });
}

export function createUploadForm(content: Uint8Array | string, fileName = 'photo.jpg') {
  const form = new FormData();
  form.set('file', new File([Buffer.from(content)], fileName, { type: 'image/jpeg' }));
  return form;
}
