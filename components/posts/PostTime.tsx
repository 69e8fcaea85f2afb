import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/common/Text';
import { useRelativeTime } from '@/hooks/common/useClock';

interface PostTimeProps {
  createdAt: string;
  isEdited?: boolean;
}

/** A component of its own, so that a clock tick re-renders only this text. */
export function PostTime({ createdAt, isEdited = false }: PostTimeProps): ReactElement {
  const { t } = useTranslation();
  const age = useRelativeTime(createdAt);
  return (
    <Text size="caption" tone="textSecondary">
      {isEdited ? `${age} · ${t('posts.edited')}` : age}
    </Text>
  );
}
