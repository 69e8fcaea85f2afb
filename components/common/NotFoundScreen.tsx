import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Header } from './Header';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

interface NotFoundScreenProps {
  title?: string;
  message?: string;
}

export function NotFoundScreen({ title, message }: NotFoundScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('common.notFound.header')} hasBackButton />}>
      <ScrollContent>
        <EmptyState
          icon="return-down-back"
          title={title ?? t('common.notFound.title')}
          message={message ?? t('common.notFound.message')}
          action={{ label: t('common.notFound.action'), onPress: () => router.dismissTo('/') }}
        />
      </ScrollContent>
    </Screen>
  );
}
