import type { ReactElement } from 'react';

import { ChatScreen } from '@/components/chat/ChatScreen';
import { RestAreaGate } from '@/components/rest-areas/RestAreaGate';

export default function ChatRoute(): ReactElement {
  return <RestAreaGate screen={ChatScreen} />;
}
