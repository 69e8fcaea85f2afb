import type { ReactElement } from 'react';

import { AdminGate } from '@/components/admin/AdminGate';
import { RestAreaRecordsScreen } from '@/components/admin/RestAreaRecordsScreen';

export default function RestAreaRecordsRoute(): ReactElement {
  return (
    <AdminGate>
      <RestAreaRecordsScreen />
    </AdminGate>
  );
}
