import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useFormState, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/common/Dialog';
import { useRuntime } from '@/context/RuntimeContext';
import { useErrorMessage } from '@/hooks/common/useErrorMessage';
import { useOverlay } from '@/hooks/common/useOverlay';

export interface FormSubmission {
  submitForm: () => void;
  isSubmitting: boolean;
  /** Why the last attempt failed, unless the cause is shown beside a field. */
  errorMessage: string | undefined;
}

interface FormSubmissionOptions<Values extends FieldValues, Output> {
  sendValues: (values: Output) => Promise<unknown>;
  /** May leave the screen without the discard dialog. */
  onSaved: () => void;
  /** Returns the field that a refusal is about, so that its message appears there. */
  getErrorField?: (error: unknown) => FieldPath<Values> | undefined;
}

/** Saves a form that fills a screen, and asks before its unsaved changes are lost by leaving that screen. */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  { sendValues, onSaved, getErrorField }: FormSubmissionOptions<Values, Output>,
): FormSubmission {
  const { t } = useTranslation();
  const { reportUnexpectedError } = useRuntime();
  const { openOverlay } = useOverlay();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  // A ref, because `onSaved` navigates before the next render.
  const isSaved = useRef(false);
  // A double tap arrives before `isSubmitting` renders.
  const isSubmittingRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isSaved.current) {
      leaveScreen();
      return;
    }
    openOverlay(
      <Dialog
        title={t('forms.discard.title')}
        message={t('forms.discard.message')}
        confirmLabel={t('forms.discard.confirm')}
        isDestructive
        onConfirmPress={leaveScreen}
      />,
    );
  });

  async function saveValues(values: Output): Promise<void> {
    try {
      await sendValues(values);
    } catch (error) {
      reportUnexpectedError(error);
      form.setError(getErrorField?.(error) ?? 'root', { message: getErrorMessage(error) }, { shouldFocus: true });
      return;
    }
    isSaved.current = true;
    onSaved();
  }

  async function submitUnlessPending(): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    try {
      await form.handleSubmit(saveValues)();
    } finally {
      isSubmittingRef.current = false;
    }
  }

  return { submitForm: () => void submitUnlessPending(), isSubmitting, errorMessage: errors.root?.message };
}
