import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';

import type { IconName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';

interface LinkRowProps {
  icon: IconName;
  label: string;
  href: Href;
  count?: number | null;
}

export function LinkRow({ icon, label, href, count }: LinkRowProps): ReactElement {
  return (
    <ListRow icon={icon} label={label} value={count?.toString()} hasChevron onPress={() => router.navigate(href)} />
  );
}
