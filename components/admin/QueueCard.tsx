import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Author, ReportQueueItem, Restriction } from '@/api/generated';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Dialog } from '@/components/common/Dialog';
import { useModerationActions } from '@/hooks/admin/useModerationActions';
import { useOverlay } from '@/hooks/common/useOverlay';
import { spacing } from '@/lib/theme';

import { QueueSummary } from './QueueSummary';
import { RemoveContentDialog } from './RemoveContentDialog';
import { ReportedContent } from './ReportedContent';
import { ReportList } from './ReportList';
import { RestrictSheet } from './RestrictSheet';

interface QueueCardProps {
  item: ReportQueueItem;
  /** Every restriction in force. */
  restrictions: Restriction[];
}

/** One reported post or comment, with its reports and the administrator's actions. */
export function QueueCard({ item, restrictions }: QueueCardProps): ReactElement {
  const { t } = useTranslation();
  const { openOverlay } = useOverlay();
  const { dismissReports, removeContent, restrictUser, isPending } = useModerationActions();
  const { author, targetType, state } = item;
  const restrictedUserIds = restrictions.map(({ user }) => user.id);
  const buttonProps = { size: 'compact', disabled: isPending, style: styles.action } as const;

  function handleDismiss(): void {
    openOverlay(
      <Dialog
        title={t('admin.dismiss.title')}
        message={t(`admin.dismiss.message.${state}`)}
        confirmLabel={t('admin.dismiss.confirm')}
        onConfirmPress={() => dismissReports(item)}
      />,
    );
  }

  function handleRemove(): void {
    openOverlay(<RemoveContentDialog targetType={targetType} onConfirmPress={() => removeContent(item)} />);
  }

  function handleRestrict(user: Author): void {
    openOverlay(
      <RestrictSheet
        user={user}
        currentRestriction={restrictions.find((restriction) => restriction.user.id === user.id)}
        onConfirmPress={(restriction) => restrictUser(user, restriction)}
      />,
    );
  }

  return (
    <Card role="article" style={styles.card}>
      <QueueSummary item={item} isAuthorRestricted={author !== null && restrictedUserIds.includes(author.id)} />
      <ReportedContent item={item} />
      <ReportList item={item} restrictedUserIds={restrictedUserIds} onRestrictPress={handleRestrict} />
      <View style={styles.actions}>
        <Button label={t('admin.dismiss.label')} variant="secondary" onPress={handleDismiss} {...buttonProps} />
        <Button
          label={t(`admin.remove.${targetType}.label`)}
          variant="danger"
          onPress={handleRemove}
          {...buttonProps}
        />
        {author && (
          <Button
            label={t('admin.restrict.label')}
            accessibilityLabel={t('admin.restrict.title', { nickname: author.nickname })}
            variant="secondary"
            onPress={() => handleRestrict(author)}
            {...buttonProps}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
