import type { ReactElement } from 'react';

import { AdminGate } from '@/components/admin/AdminGate';
import { ReportQueueScreen } from '@/components/admin/ReportQueueScreen';

export default function ReportQueueRoute(): ReactElement {
  return (
    <AdminGate>
      <ReportQueueScreen />
    </AdminGate>
  );
}
