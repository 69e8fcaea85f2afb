import { common } from './common';
import { errors } from './errors';
import { forms } from './forms';
import { photos } from './photos';
import { profile } from './profile';
import { status } from './status';
import { time } from './time';

export const en = {
  common,
  errors,
  forms,
  photos,
  profile,
  status,
  time,
};
