import sharp from 'sharp';

import appJson from '../app.json';

interface Asset {
  fileName: string;
  sourceName: string;
  size: number;
  /** The transparent margin on each side of the source, in pixels. */
  margin: number;
  background?: string;
}

const { backgroundColor } = appJson.expo.android.adaptiveIcon;

// An Android launcher shows only the middle 72 of an adaptive icon's 108 dp.
const ADAPTIVE_ICON_MARGIN = 190;

const ASSETS: Asset[] = [
  { fileName: 'icon.png', sourceName: 'mark.svg', size: 1024, margin: 0, background: backgroundColor },
  { fileName: 'adaptive-icon.png', sourceName: 'mark.svg', size: 1024, margin: ADAPTIVE_ICON_MARGIN },
  {
    fileName: 'adaptive-icon-monochrome.png',
    sourceName: 'mark-monochrome.svg',
    size: 1024,
    margin: ADAPTIVE_ICON_MARGIN,
  },
  { fileName: 'splash-icon.png', sourceName: 'mark.svg', size: 1024, margin: 64 },
  { fileName: 'notification-icon.png', sourceName: 'mark-monochrome.svg', size: 96, margin: 0 },
];

async function renderAsset({ fileName, sourceName, size, margin, background }: Asset): Promise<void> {
  const image = sharp(`assets/source/${sourceName}`).resize(size - 2 * margin);
  const framedImage = background
    ? image.flatten({ background })
    : image.extend({ top: margin, right: margin, bottom: margin, left: margin, background: 'transparent' });
  await framedImage.toFile(`assets/${fileName}`);
}

void Promise.all(ASSETS.map(renderAsset));
