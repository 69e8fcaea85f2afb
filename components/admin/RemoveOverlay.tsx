import type { ReactElement } from 'react';

import { useModerationActions, type ContentReference } from '@/hooks/admin/useModerationActions';

import { RemoveContentDialog } from './RemoveContentDialog';

interface RemoveOverlayProps {
  content: ContentReference;
}

/** `RemoveContentDialog` with its request. */
export function RemoveOverlay({ content }: RemoveOverlayProps): ReactElement {
  const { removeContent } = useModerationActions();
  return <RemoveContentDialog targetType={content.targetType} onConfirmPress={() => removeContent(content)} />;
}
