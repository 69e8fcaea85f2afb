import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AdminGate } from '@/components/admin/AdminGate';
import { RestAreaEditorScreen } from '@/components/admin/RestAreaEditorScreen';

export default function EditRestAreaRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <AdminGate>
      <RestAreaEditorScreen restAreaId={id} />
    </AdminGate>
  );
}
