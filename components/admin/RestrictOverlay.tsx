import type { ReactElement } from 'react';

import type { Author } from '@/api/generated';
import { useModerationActions } from '@/hooks/admin/useModerationActions';
import { useRestrictions } from '@/hooks/admin/useRestrictions';

import { RestrictSheet } from './RestrictSheet';

interface RestrictOverlayProps {
  author: Author;
}

/** `RestrictSheet` with its requests. */
export function RestrictOverlay({ author }: RestrictOverlayProps): ReactElement {
  const { restrictUser } = useModerationActions();
  const currentRestriction = useRestrictions().items?.find(({ user }) => user.id === author.id);
  return (
    <RestrictSheet
      user={author}
      currentRestriction={currentRestriction}
      onConfirmPress={(restriction) => restrictUser(author, restriction)}
    />
  );
}
