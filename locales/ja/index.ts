import type { en } from '../en';
import type { JapaneseCatalog } from '../types';

import { admin } from './admin';
import { alerts } from './alerts';
import { auth } from './auth';
import { chat } from './chat';
import { comments } from './comments';
import { common } from './common';
import { errors } from './errors';
import { forms } from './forms';
import { legal } from './legal';
import { moderation } from './moderation';
import { photos } from './photos';
import { posts } from './posts';
import { predictions } from './predictions';
import { premium } from './premium';
import { profile } from './profile';
import { restAreas } from './restAreas';
import { status } from './status';
import { statusReport } from './statusReport';
import { time } from './time';

export const ja: JapaneseCatalog<typeof en> = {
  admin,
  alerts,
  auth,
  chat,
  comments,
  common,
  errors,
  forms,
  legal,
  moderation,
  photos,
  posts,
  predictions,
  premium,
  profile,
  restAreas,
  status,
  statusReport,
  time,
};
