import type { ReactElement } from 'react';

import { AdminGate } from '@/components/admin/AdminGate';
import { RestrictionsScreen } from '@/components/admin/RestrictionsScreen';

export default function RestrictionsRoute(): ReactElement {
  return (
    <AdminGate>
      <RestrictionsScreen />
    </AdminGate>
  );
}
