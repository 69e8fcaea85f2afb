import type { en } from '../en';
import type { JapaneseCatalog } from '../types';
import { common } from './common';
import { errors } from './errors';
import { photos } from './photos';
import { status } from './status';
import { time } from './time';

export const ja: JapaneseCatalog<typeof en> = {
  common,
  errors,
  photos,
  status,
  time,
};
