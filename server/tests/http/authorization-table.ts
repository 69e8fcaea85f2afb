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

const getRestAreaParams = () => ['daikoku'];
const getPostParams = ({ postId }: Resources) => [postId];
const getCommentParams = ({ commentId }: Resources) => [commentId];
const getUserParams = ({ userId }: Resources) => [userId];
const getReportTargetParams = ({ postId }: Resources) => ['post', postId];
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
  blockUser: { expected: MEMBERS, params: getUserParams },
  unblockUser: { expected: MEMBERS, params: getUserParams },

  listRestAreas: { expected: EVERYONE },
  getRestArea: { expected: EVERYONE, params: getRestAreaParams },
  getPredictions: { expected: EVERYONE, params: getRestAreaParams },

  listPosts: { expected: EVERYONE, params: getRestAreaParams },
  createPost: { expected: UNRESTRICTED, params: getRestAreaParams, body: createMessage },
  getPost: { expected: EVERYONE, params: getPostParams },
  updatePost: {
    expected: { ...OWNERS, restricted: 'RESTRICTED' },
    params: getPostParams,
    body: () => ({ text: 'New' }),
  },
  deletePost: { expected: OWNERS, params: getPostParams },
  likePost: { expected: UNRESTRICTED, params: getPostParams },
  unlikePost: { expected: UNRESTRICTED, params: getPostParams },
  hidePost: { expected: MEMBERS, params: getPostParams },
  unhidePost: { expected: MEMBERS, params: getPostParams },

  listComments: { expected: EVERYONE, params: getPostParams },
  createComment: { expected: UNRESTRICTED, params: getPostParams, body: createMessage },
  deleteComment: { expected: OWNERS, params: getCommentParams },

  uploadMedia: { expected: UNRESTRICTED, body: ({ image }) => createUploadForm(image) },
  getMedia: { expected: EVERYONE, params: ({ mediaId }) => [mediaId] },

  reportPost: { expected: REPORTERS, params: getPostParams, body: createReport },
  reportComment: { expected: REPORTERS, params: getCommentParams, body: createReport },
  listReportQueue: { expected: ADMINS },
  dismissReports: { expected: ADMINS, params: getReportTargetParams },
  removeReportedContent: { expected: ADMINS, params: getReportTargetParams },
  restrictUser: { expected: ADMINS, params: getUserParams, body: () => ({ durationDays: 1 }) },
  liftRestriction: { expected: ADMINS, params: getUserParams },
  listRestrictions: { expected: ADMINS },
  listAllRestAreas: { expected: ADMINS },
  createRestArea: { expected: ADMINS, body: () => NEW_REST_AREA },
  updateRestArea: { expected: ADMINS, params: getRestAreaParams, body: () => NEW_REST_AREA },

  listFollows: { expected: MEMBERS },
  followRestArea: { expected: MEMBERS, params: getRestAreaParams, body: () => ({}) },
  unfollowRestArea: { expected: MEMBERS, params: getRestAreaParams },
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
