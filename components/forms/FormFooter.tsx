import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Footer } from '@/components/common/Footer';
import { Notice } from '@/components/common/Notice';
import { useIsOffline } from '@/hooks/common/useConnection';

import type { FormSubmission } from './useFormSubmission';

interface FormFooterProps {
  label: string;
  submission: FormSubmission;
  disabled?: boolean;
}

/** A form's submit button, with the reason above it when the last attempt failed. */
export function FormFooter({ label, submission, disabled = false }: FormFooterProps): ReactElement {
  const { submitForm, isSubmitting, errorMessage } = submission;
  const isOffline = useIsOffline();
  return (
    <Footer>
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      <Button label={label} onPress={submitForm} isLoading={isSubmitting} disabled={disabled || isOffline} />
    </Footer>
  );
}
