import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useRuntime } from '@/context/RuntimeContext';

/** Shows the alerts that arrive, and follows a permission that was changed in the system settings. */
export function usePushAlerts(): void {
  const { t } = useTranslation();
  const { services, pushStore, toastStore, runInBackground } = useRuntime();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') runInBackground(pushStore.getState().syncPushToken());
    });
    return () => subscription.remove();
  }, [pushStore, runInBackground]);

  useEffect(
    () =>
      services.pushGateway.onReceive(({ title, body, restAreaId, isOpened }) => {
        const openRestArea = (): void => router.navigate({ pathname: '/rest-areas/[id]', params: { id: restAreaId } });
        if (isOpened) {
          openRestArea();
          return;
        }
        const action = { label: t('alerts.view'), onPress: openRestArea };
        toastStore.getState().showToast({ type: 'alert', message: `${title}\n${body}`, action });
      }),
    [services, toastStore, t],
  );
}
