import type { ReactElement } from 'react';

import { useUser } from '@/hooks/auth/useUser';

import { GuestComposer } from './GuestComposer';
import { MemberComposer, type MemberComposerProps } from './MemberComposer';

interface ComposerProps extends Omit<MemberComposerProps, 'userId'> {
  signInPrompt: string;
}

/** The input of the chat and of a comment thread. */
export function Composer({ signInPrompt, ...props }: ComposerProps): ReactElement {
  const user = useUser();
  return user ? <MemberComposer key={user.id} userId={user.id} {...props} /> : <GuestComposer prompt={signInPrompt} />;
}
