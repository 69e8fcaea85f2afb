import sharp from 'sharp';

export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: '#3366cc' } });
}

export function createUploadForm(content: Uint8Array | string) {
  const form = new FormData();
  form.set('file', new File([Buffer.from(content)], 'photo.jpg', { type: 'image/jpeg' }));
  return form;
}
