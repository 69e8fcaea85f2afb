import type { ReactElement } from 'react';

import { RestAreaGate } from '@/components/rest-areas/RestAreaGate';
import { RestAreaScreen } from '@/components/rest-areas/RestAreaScreen';

export default function RestAreaRoute(): ReactElement {
  return <RestAreaGate screen={RestAreaScreen} />;
}
