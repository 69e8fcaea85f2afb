import sharp from 'sharp';

const PHOTO_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 80 60">
  <rect width="80" height="60" fill="#1B2450"/>
  <circle cx="64" cy="12" r="5" fill="#FFF1C2"/>
  <rect y="34" width="80" height="26" fill="#3A3F55"/>
  <path d="M10 60l8-22M32 60l2-22M54 60l-4-22M76 60l-10-22" stroke="#E8E8F0" stroke-width=".6"/>
  <rect x="35" y="42" width="15" height="9" rx="3" fill="#E5484D"/>
  <rect x="38" y="38" width="9" height="6" rx="2" fill="#9FC7E8"/>
</svg>`;

export function createJpeg({ width = 800, height = 600 } = {}) {
  return sharp(Buffer.from(PHOTO_SVG)).resize(width, height).jpeg().toBuffer();
}
