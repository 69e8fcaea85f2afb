import type { NotificationPrefs } from '@/api/generated';
import { useRuntime } from '@/context/RuntimeContext';

import { useMemberSetting, type MemberSetting } from './useMemberSetting';

export function useNotificationPrefs(): MemberSetting<NotificationPrefs, Partial<NotificationPrefs>, void> {
  const { api } = useRuntime();

  async function fetchPrefs(): Promise<NotificationPrefs> {
    return (await api.getNotificationPrefs()).data;
  }

  return useMemberSetting({
    name: 'notification-prefs',
    fetchData: fetchPrefs,
    applyChange: (prefs, change: Partial<NotificationPrefs>) => ({ ...prefs, ...change }),
    async saveChange(change, savedPrefs) {
      await api.updateNotificationPrefs({ body: { ...(savedPrefs ?? (await fetchPrefs())), ...change } });
    },
  });
}
