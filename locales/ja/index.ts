import type { en } from '../en';
import type { JapaneseCatalog } from '../types';
import { common } from './common';
import { errors } from './errors';
import { forms } from './forms';
import { photos } from './photos';
import { profile } from './profile';
import { status } from './status';
import { time } from './time';

export const ja: JapaneseCatalog<typeof en> = {
  common,
  errors,
  forms,
  photos,
  profile,
  status,
  time,
};
