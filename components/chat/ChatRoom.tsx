import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { Notice } from '@/components/common/Notice';
import { ScrollContent } from '@/components/common/ScrollContent';
import { useRoom } from '@/hooks/chat/useRoom';
import { spacing } from '@/lib/theme';

import { MessageList, type MessageListHandle } from './MessageList';
import { MessageSkeletons } from './MessageSkeletons';

interface ChatRoomProps {
  restAreaId: string;
  restAreaName: string;
  listRef: Ref<MessageListHandle>;
}

/** The messages of a rest area, or their loading, error or empty state. */
export function ChatRoom({ restAreaId, restAreaName, listRef }: ChatRoomProps): ReactElement {
  const { t } = useTranslation();
  const room = useRoom(restAreaId);

  if (room.status === 'loading') return <MessageSkeletons rowCount={5} style={styles.skeletons} />;
  if (room.status === 'error') {
    return (
      <ScrollContent hasBottomBar>
        <ErrorState error={room.error} onRetryPress={room.retryLoad} />
      </ScrollContent>
    );
  }
  return (
    <>
      {room.hasSyncFailed && (
        <Notice
          message={t('chat.syncFailed')}
          action={{ label: t('common.retry'), onPress: room.retryLoad }}
          style={styles.notice}
        />
      )}
      {room.postIds.length === 0 && !room.hasOlder ? (
        <ScrollContent hasBottomBar>
          <EmptyState
            icon="chatbubbles"
            title={t('chat.empty.title')}
            message={t('chat.empty.message', { name: restAreaName })}
          />
        </ScrollContent>
      ) : (
        <MessageList ref={listRef} room={room} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  skeletons: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', padding: spacing.lg },
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
