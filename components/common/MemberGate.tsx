import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { User } from '@/api/generated';
import { useRequireMember } from '@/hooks/auth/useRequireMember';
import { useUser } from '@/hooks/auth/useUser';

import { EmptyState } from './EmptyState';
import { ScrollContent } from './ScrollContent';

interface MemberGateProps {
  /** Tells a guest what signing in is for. */
  message: string;
  children: (user: User) => ReactElement;
}

/** The body of a members' screen. A guest, who can arrive by a link or an expired session, is offered Sign in. */
export function MemberGate({ message, children }: MemberGateProps): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const requireMember = useRequireMember();
  if (user) return children(user);
  return (
    <ScrollContent>
      <EmptyState
        icon="person"
        title={t('common.signInRequired')}
        message={message}
        action={{ label: t('common.signIn'), onPress: () => requireMember() }}
      />
    </ScrollContent>
  );
}
