import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoSource, PickPhotoResult } from '../types';

const MAX_LONG_EDGE_PX = 1600;
const MAX_PHOTO_BYTES = 2_000_000;
const JPEG_QUALITIES = [0.8, 0.6, 0.4];

/** Where a converted photo is kept until its draft is sent. */
export interface JpegStore {
  getByteCount(temporaryUri: string): Promise<number>;
  /** Returns the permanent URI. */
  persist(temporaryUri: string): Promise<string>;
}

async function renderImage(
  source: string | ImageRef,
  size?: { width: number } | { height: number },
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

/** Measures the decoded image, because the picker's dimensions can be 0 or precede the EXIF rotation. */
async function decodeWithinLongEdge(uri: string): Promise<ImageRef> {
  const image = await renderImage(uri);
  if (Math.max(image.width, image.height) <= MAX_LONG_EDGE_PX) return image;
  try {
    return await renderImage(
      image,
      image.width >= image.height ? { width: MAX_LONG_EDGE_PX } : { height: MAX_LONG_EDGE_PX },
    );
  } finally {
    image.release();
  }
}

/** Re-encoding also drops the metadata, the location included. */
async function convertToJpeg(uri: string, store: JpegStore): Promise<string> {
  const image = await decodeWithinLongEdge(uri);
  try {
    for (const quality of JPEG_QUALITIES) {
      const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      if ((await store.getByteCount(jpeg.uri)) <= MAX_PHOTO_BYTES) return await store.persist(jpeg.uri);
    }
    throw new Error(`the photo ${uri} exceeds ${MAX_PHOTO_BYTES} bytes at JPEG quality ${JPEG_QUALITIES.at(-1)}`);
  } finally {
    image.release();
  }
}

/** The system's photo picker needs no permission; the camera does. */
export async function pickJpeg(source: PhotoSource, store: JpegStore): Promise<PickPhotoResult> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return { type: 'denied' };
  const launchPicker = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const asset = (await launchPicker({ mediaTypes: ['images'] })).assets?.[0];
  return asset ? { type: 'picked', photo: { uri: await convertToJpeg(asset.uri, store) } } : { type: 'cancelled' };
}
