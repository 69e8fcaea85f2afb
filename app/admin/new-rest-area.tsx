import type { ReactElement } from 'react';

import { AdminGate } from '@/components/admin/AdminGate';
import { RestAreaEditorScreen } from '@/components/admin/RestAreaEditorScreen';

export default function NewRestAreaRoute(): ReactElement {
  return (
    <AdminGate>
      <RestAreaEditorScreen />
    </AdminGate>
  );
}
