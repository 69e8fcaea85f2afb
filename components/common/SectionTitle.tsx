import type { ReactElement } from 'react';

import { Text } from './Text';

interface SectionTitleProps {
  children: string;
}

export function SectionTitle({ children }: SectionTitleProps): ReactElement {
  return (
    <Text role="heading" size="large" weight="bold">
      {children}
    </Text>
  );
}
