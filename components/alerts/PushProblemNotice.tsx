import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { usePushProblem } from '@/hooks/alerts/usePushProblem';

const ACTION_LABEL_KEYS = {
  denied: 'common.openSettings',
  undetermined: 'alerts.allow',
  unregistered: 'common.retry',
} as const;

interface PushProblemNoticeProps {
  hasFollows: boolean;
}

export function PushProblemNotice({ hasFollows }: PushProblemNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const problem = usePushProblem();
  // The first follow asks for the permission.
  if (problem === null || (problem.type === 'undetermined' && !hasFollows)) return null;
  return (
    <Notice
      icon="notifications-off"
      message={t(`alerts.problems.${problem.type}`)}
      action={{ label: t(ACTION_LABEL_KEYS[problem.type]), onPress: problem.resolveProblem }}
    />
  );
}
