import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NetworkError } from '@/api/errors';
import { useErrorMessage } from '@/hooks/common/useErrorMessage';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetryPress: () => void;
}

export function ErrorState({ error, onRetryPress }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState
      icon={error instanceof NetworkError ? 'cloud-offline' : 'construct'}
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetryPress }}
    />
  );
}
