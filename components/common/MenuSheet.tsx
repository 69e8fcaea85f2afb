import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { useOverlay } from '@/hooks/common/useOverlay';

import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

export type MenuItem = ComponentProps<typeof ListRow>;

interface MenuSheetProps {
  title?: string;
  /** Shown above the items, such as the post that the menu acts on. */
  preview?: ReactNode;
  items: MenuItem[];
}

/** A sheet of actions or choices. It closes before the chosen item's `onPress` runs. */
export function MenuSheet({ title, preview, items }: MenuSheetProps): ReactElement {
  const { closeOverlay } = useOverlay();
  return (
    <Sheet title={title}>
      {preview}
      <RowGroup variant="plain">
        {items.map((item) => (
          <ListRow
            key={item.label}
            {...item}
            onPress={() => {
              closeOverlay();
              item.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
