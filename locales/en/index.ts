import { common } from './common';
import { errors } from './errors';
import { photos } from './photos';
import { status } from './status';
import { time } from './time';

export const en = {
  common,
  errors,
  photos,
  status,
  time,
};
