import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { useIsOffline } from '@/hooks/common/useConnection';

interface LoadOlderButtonProps {
  label: string;
  isLoading: boolean;
  onPress: () => void;
}

export function LoadOlderButton(props: LoadOlderButtonProps): ReactElement {
  return <Button variant="plain" size="compact" disabled={useIsOffline()} {...props} />;
}
