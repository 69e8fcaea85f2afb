import type { Follow, NotificationPrefs } from '@/api/generated';
import type { Runtime } from '@/context/createRuntime';

import { stubApi } from './runtime';

export function createFollow(overrides: Partial<Follow> = {}): Follow {
  const createdAt = '2027-01-01T00:00:00.000Z';
  return { restAreaId: 'daikoku', notifyFull: true, notifyOpen: true, isPaused: false, createdAt, ...overrides };
}

/** Stubs the alert settings routes with state, because the app refetches after each change. */
export function stubAlertSettings(runtime: Runtime, follows: Follow[], prefs: Partial<NotificationPrefs> = {}) {
  const saved = { follows, prefs: { enabled: true, quietStart: null, quietEnd: null, ...prefs } };
  stubApi(runtime, 'registerPushToken', undefined);
  stubApi(runtime, 'deletePushToken', undefined);
  Object.assign(runtime.api, {
    listFollows: async () => ({ data: { follows: saved.follows } }),
    getNotificationPrefs: async () => ({ data: saved.prefs }),
    updateNotificationPrefs: jest.fn(async ({ body }) => ({ data: (saved.prefs = body) })),
    followRestArea: jest.fn(async ({ path, body }) => {
      const otherFollows = saved.follows.filter(({ restAreaId }) => restAreaId !== path.restAreaId);
      const existingFollow = saved.follows.find(({ restAreaId }) => restAreaId === path.restAreaId);
      const follow = createFollow({ ...path, isPaused: otherFollows.length >= 2, ...existingFollow, ...body });
      saved.follows = [...otherFollows, follow];
      return { data: follow };
    }),
    async unfollowRestArea({ path }) {
      saved.follows = saved.follows.filter(({ restAreaId }) => restAreaId !== path.restAreaId);
    },
  });
  return saved;
}
