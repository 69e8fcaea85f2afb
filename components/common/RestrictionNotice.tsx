import type { ReactElement } from 'react';

import { useRestrictionMessage } from '@/hooks/auth/useOwnRestriction';

import { Notice } from './Notice';

/** Renders nothing unless the signed-in member is restricted. */
export function RestrictionNotice(): ReactElement | null {
  const message = useRestrictionMessage();
  return message === null ? null : <Notice tone="danger" icon="lock-closed" message={message} />;
}
