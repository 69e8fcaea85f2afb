import { randomUUID } from 'node:crypto';
import type { ErrorCode } from '../../src/common/errors.js';
import { createUploadForm } from '../support/images.js';
import { NEW_REST_AREA } from '../support/scenarios.js';

type Outcomes = Record<'guest' | 'other' | 'owner' | 'restricted' | 'admin', 'ok' | ErrorCode>;

/** The content is the owner's, except that the restricted member acts on content of their own. */
export interface Resources {
  actorId: string | undefined;
  postId: string;
  commentId: string;
  mediaId: string;
  /** A member who is none of the actors. */
  userId: string;
  image: Buffer;
}

interface RouteCase {
  expected: Outcomes;
  /** The values of the path parameters, in order. */
  params?: (resources: Resources) => string[];
  body?: (resources: Resources) => unknown;
}

const EVERYONE: Outcomes = { guest: 'ok', other: 'ok', owner: 'ok', restricted: 'ok', admin: 'ok' };
const MEMBERS: Outcomes = { ...EVERYONE, guest: 'UNAUTHENTICATED' };
const UNRESTRICTED: Outcomes = { ...MEMBERS, restricted: 'RESTRICTED' };
const OWNERS: Outcomes = { ...MEMBERS, other: 'FORBIDDEN', admin: 'FORBIDDEN' };
const REPORTERS: Outcomes = { ...UNRESTRICTED, owner: 'CANNOT_REPORT_OWN' };
const ADMINS: Outcomes = { ...MEMBERS, other: 'FORBIDDEN', owner: 'FORBIDDEN', restricted: 'FORBIDDEN' };

const restAreaParams = () => ['daikoku'];
const postParams = ({ postId }: Resources) => [postId];
const commentParams = ({ commentId }: Resources) => [commentId];
const userParams = ({ userId }: Resources) => [userId];
const reportTargetParams = ({ postId }: Resources) => ['post', postId];
const createMessage = () => ({ kind: 'chat', restAreaId: 'daikoku', text: 'Hello', idempotencyKey: randomUUID() });
const createReport = () => ({ reason: 'spam' });

/** By operationId. The method and the path come from openapi.json. */
export const ROUTE_CASES: Record<string, RouteCase> = {
  getHealth: { expected: EVERYONE },
  signInWithGoogle: { expected: EVERYONE, body: () => ({ idToken: 'dev:aki' }) },
  signOut: { expected: MEMBERS },

  getMe: { expected: MEMBERS },
  updateMe: { expected: MEMBERS, body: () => ({ language: 'ja' }) },
  deleteMe: { expected: MEMBERS },
  getMyFilters: { expected: MEMBERS },
  getMyCounts: { expected: MEMBERS },
  listMyPosts: { expected: MEMBERS },
  listHiddenPosts: { expected: MEMBERS },
  listBlockedUsers: { expected: MEMBERS },
  blockUser: { expected: MEMBERS, params: userParams },
  unblockUser: { expected: MEMBERS, params: userParams },

  listRestAreas: { expected: EVERYONE },
  getRestArea: { expected: EVERYONE, params: restAreaParams },
  getPredictions: { expected: EVERYONE, params: restAreaParams },

  listPosts: { expected: EVERYONE, params: restAreaParams },
  createPost: { expected: UNRESTRICTED, params: restAreaParams, body: createMessage },
  getPost: { expected: EVERYONE, params: postParams },
  updatePost: { expected: { ...OWNERS, restricted: 'RESTRICTED' }, params: postParams, body: () => ({ text: 'New' }) },
  deletePost: { expected: OWNERS, params: postParams },
  likePost: { expected: UNRESTRICTED, params: postParams },
  unlikePost: { expected: UNRESTRICTED, params: postParams },
  hidePost: { expected: MEMBERS, params: postParams },
  unhidePost: { expected: MEMBERS, params: postParams },

  listComments: { expected: EVERYONE, params: postParams },
  createComment: { expected: UNRESTRICTED, params: postParams, body: createMessage },
  deleteComment: { expected: OWNERS, params: commentParams },

  uploadMedia: { expected: UNRESTRICTED, body: ({ image }) => createUploadForm(image) },
  getMedia: { expected: EVERYONE, params: ({ mediaId }) => [mediaId] },

  reportPost: { expected: REPORTERS, params: postParams, body: createReport },
  reportComment: { expected: REPORTERS, params: commentParams, body: createReport },
  listReportQueue: { expected: ADMINS },
  dismissReports: { expected: ADMINS, params: reportTargetParams },
  removeReportedContent: { expected: ADMINS, params: reportTargetParams },
  restrictUser: { expected: ADMINS, params: userParams, body: () => ({ durationDays: 1 }) },
  liftRestriction: { expected: ADMINS, params: userParams },
  listRestrictions: { expected: ADMINS },
  listAllRestAreas: { expected: ADMINS },
  createRestArea: { expected: ADMINS, body: () => NEW_REST_AREA },
  updateRestArea: { expected: ADMINS, params: restAreaParams, body: () => NEW_REST_AREA },

  listFollows: { expected: MEMBERS },
  followRestArea: { expected: MEMBERS, params: restAreaParams, body: () => ({}) },
  unfollowRestArea: { expected: MEMBERS, params: restAreaParams },
  getNotificationPrefs: { expected: MEMBERS },
  updateNotificationPrefs: { expected: MEMBERS, body: () => ({ enabled: true, quietStart: null, quietEnd: null }) },
  registerPushToken: { expected: MEMBERS, body: () => ({ token: `dev-push:${randomUUID()}` }) },
  deletePushToken: { expected: MEMBERS },

  createPurchase: { expected: MEMBERS, body: () => ({ receipt: `dev-receipt:${randomUUID()}` }) },
  claimReward: { expected: MEMBERS, body: ({ actorId }) => ({ rewardToken: `dev-reward:${actorId}:${randomUUID()}` }) },
};

export const EVENT_CASES: Record<string, { expected: Outcomes; payload: () => unknown }> = {
  'room:join': { expected: EVERYONE, payload: () => ({ restAreaId: 'daikoku' }) },
  'room:leave': { expected: EVERYONE, payload: () => ({ restAreaId: 'daikoku' }) },
  'message:send': { expected: UNRESTRICTED, payload: createMessage },
};
