import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RestArea } from '@/api/generated';
import { Header } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { StatusChip } from '@/components/status/StatusChip';
import type { OutgoingMessage } from '@/hooks/chat/useComposer';
import { useSendMessage } from '@/hooks/chat/useSendMessage';
import { useRestAreaLabels, useStatusSource } from '@/hooks/rest-areas/useRestArea';
import { TEXT_LIMITS } from '@/lib/text';
import { MAX_HEADER_FONT_SCALE } from '@/lib/theme';

import { ChatRoom } from './ChatRoom';
import { Composer } from './Composer';
import { ConversationLayout } from './ConversationLayout';
import type { MessageListHandle } from './MessageList';

interface ChatScreenProps {
  restArea: RestArea;
}

export function ChatScreen({ restArea }: ChatScreenProps): ReactElement {
  const { t } = useTranslation();
  const { name } = useRestAreaLabels(restArea);
  const statusSource = useStatusSource(restArea);
  const sendMessage = useSendMessage(restArea.id);
  const listRef = useRef<MessageListHandle>(null);

  function handleSend(message: OutgoingMessage): Promise<unknown> {
    listRef.current?.scrollToLatest();
    return sendMessage(message);
  }

  return (
    <Screen
      header={
        <Header
          title={name}
          subtitle={statusSource}
          hasBackButton
          trailing={<StatusChip restArea={restArea} maxFontScale={MAX_HEADER_FONT_SCALE} />}
        />
      }
    >
      <ConversationLayout
        composer={
          <Composer
            draftKey={`chat:${restArea.id}`}
            limits={TEXT_LIMITS.message}
            sendMessage={handleSend}
            label={t('chat.inputLabel')}
            placeholder={t('chat.placeholder')}
            signInPrompt={t('chat.signInPrompt')}
            hasPhotoButton
          />
        }
      >
        <ChatRoom restAreaId={restArea.id} restAreaName={name} listRef={listRef} />
      </ConversationLayout>
    </Screen>
  );
}
