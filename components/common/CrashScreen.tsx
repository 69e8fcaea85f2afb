import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/context/RuntimeContext';

import { EmptyState } from './EmptyState';
import { Header } from './Header';
import { Screen } from './Screen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const { crashReporter } = useRuntime().services;

  useEffect(() => {
    SplashScreen.hide();
    crashReporter.reportError(error);
  }, [crashReporter, error]);

  return (
    <Screen header={<Header title={t('common.appName')} />}>
      <EmptyState
        icon="construct"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), onPress: () => void retry() }}
      />
    </Screen>
  );
}
