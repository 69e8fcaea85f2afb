import type { ReactElement } from 'react';

import { RestAreaGate } from '@/components/rest-areas/RestAreaGate';
import { StatusReportScreen } from '@/components/status-report/StatusReportScreen';

export default function StatusReportRoute(): ReactElement {
  return <RestAreaGate screen={StatusReportScreen} />;
}
