import type { Post, RestArea, User } from '@/api/generated';

export function getMinutesAgo(minutes: number) {
  return new Date(Date.now() - minutes * 60_000).toISOString();
}

export function createUser(overrides: Partial<User> = {}): User {
  return {
    id: '11111111-1111-4111-8111-111111111111',
    nickname: 'Mio',
    avatarUrl: null,
    role: 'member',
    language: 'en',
    restrictedUntil: null,
    isPermanentlyRestricted: false,
    premiumUntil: null,
    subscriptionActive: false,
    nextRewardAt: null,
    createdAt: '2026-03-01T00:00:00.000Z',
    ...overrides,
  };
}

export function createRestArea(overrides: Partial<RestArea> = {}): RestArea {
  return {
    id: 'daikoku',
    name: 'Daikoku',
    nameJa: '大黒',
    nameKana: 'だいこく',
    route: 'Bayshore Route',
    routeJa: '湾岸線',
    lat: 35.46154,
    lng: 139.67957,
    officialUrl: null,
    active: true,
    sortOrder: 1,
    status: 'unknown',
    reportCount: 0,
    oldestReportAt: null,
    lastReportAt: null,
    lastReport: null,
    supportingReport: null,
    photos: [],
    derivedAt: getMinutesAgo(0),
    ...overrides,
  };
}

/** A rest area with one Full report of the given age. */
export function createFullRestArea(ageMinutes: number, overrides: Partial<RestArea> = {}): RestArea {
  const createdAt = getMinutesAgo(ageMinutes);
  const report = { congestion: 'full', openState: null, createdAt } as const;
  return createRestArea({
    status: 'full',
    reportCount: 1,
    oldestReportAt: createdAt,
    lastReportAt: createdAt,
    lastReport: report,
    supportingReport: report,
    ...overrides,
  });
}

export function createPost(overrides: Partial<Post> = {}): Post {
  const author = { id: '22222222-2222-4222-8222-222222222222', nickname: 'Kenta', avatarUrl: null };
  const createdAt = overrides.createdAt ?? getMinutesAgo(5);
  return {
    id: '33333333-3333-4333-8333-333333333333',
    restAreaId: 'daikoku',
    userId: author.id,
    author,
    kind: 'chat',
    congestion: null,
    openState: null,
    text: 'Any space left?',
    photoUrl: null,
    thumbnailUrl: null,
    likeCount: 0,
    commentCount: 0,
    state: 'visible',
    isEdited: false,
    idempotencyKey: 'key-1',
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}
