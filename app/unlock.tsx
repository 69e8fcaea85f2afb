import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { UnlockScreen } from '@/components/premium/UnlockScreen';

export default function UnlockRoute(): ReactElement {
  const { from } = useLocalSearchParams<{ from?: 'calendar' }>();
  return <UnlockScreen isFromCalendar={from === 'calendar'} />;
}
