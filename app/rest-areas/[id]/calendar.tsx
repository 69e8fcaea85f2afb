import type { ReactElement } from 'react';

import { CalendarScreen } from '@/components/predictions/CalendarScreen';
import { RestAreaGate } from '@/components/rest-areas/RestAreaGate';

export default function CalendarRoute(): ReactElement {
  return <RestAreaGate screen={CalendarScreen} />;
}
