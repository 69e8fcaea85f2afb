import { yupResolver } from '@hookform/resolvers/yup';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string, type ObjectSchema } from 'yup';

import type { NewReport } from '@/api/generated';
import { RestrictionNotice } from '@/components/common/RestrictionNotice';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Text } from '@/components/common/Text';
import { FormFooter } from '@/components/forms/FormFooter';
import { FormTextField } from '@/components/forms/FormTextField';
import { useFormSubmission } from '@/components/forms/useFormSubmission';
import { useIsRestricted } from '@/hooks/auth/useOwnRestriction';
import { useNavigateBack } from '@/hooks/common/useNavigateBack';
import { useToast } from '@/hooks/common/useToast';
import { useReportContent } from '@/hooks/moderation/useReportContent';
import { createTextSchema, TEXT_LIMITS } from '@/lib/text';

import { ReasonField } from './ReasonField';
import { REPORT_REASONS } from './reportReasons';
import { ReportTargetPreview } from './ReportTargetPreview';

type ReportValues = Required<NewReport>;

interface ContentReportFormProps {
  postId: string;
  /** When given, this comment of the post is reported instead. */
  commentId: string | undefined;
}

function createReportSchema(t: TFunction): ObjectSchema<ReportValues> {
  return object({
    reason: string().oneOf(REPORT_REASONS).required(),
    note: createTextSchema(TEXT_LIMITS.reportNote, t),
  });
}

export function ContentReportForm({ postId, commentId }: ContentReportFormProps): ReactElement {
  const { t } = useTranslation();
  const navigateBack = useNavigateBack();
  const { showToast } = useToast();
  const isRestricted = useIsRestricted();
  const form = useForm<ReportValues>({
    resolver: yupResolver(createReportSchema(t)),
    defaultValues: { reason: undefined, note: '' },
    mode: 'onChange',
  });
  const { field: reasonField } = useController({ control: form.control, name: 'reason' });
  const submission = useFormSubmission(form, {
    sendValues: useReportContent(postId, commentId),
    onSaved() {
      showToast({ type: 'success', message: t('moderation.done') });
      navigateBack();
    },
  });

  return (
    <>
      <ScrollContent hasBottomBar>
        <RestrictionNotice />
        <ReportTargetPreview postId={postId} commentId={commentId} />
        <ReasonField value={reasonField.value} onValueChange={reasonField.onChange} />
        <FormTextField
          control={form.control}
          name="note"
          label={t('moderation.note')}
          placeholder={t('moderation.notePlaceholder')}
          maxCharacters={TEXT_LIMITS.reportNote.maxLength}
          multiline
        />
        <Text size="small" tone="textSecondary">
          {t('moderation.explanation')}
        </Text>
      </ScrollContent>
      <FormFooter
        label={t('moderation.submit')}
        submission={submission}
        disabled={isRestricted || reasonField.value === undefined}
      />
    </>
  );
}
