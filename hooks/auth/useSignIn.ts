import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NetworkError } from '@/api/errors';
import { useRuntime } from '@/context/RuntimeContext';
import { useErrorMessage } from '@/hooks/common/useErrorMessage';
import { useExclusiveMutation } from '@/hooks/common/useExclusiveMutation';
import { useNavigateBack } from '@/hooks/common/useNavigateBack';
import type { GoogleSignInResult } from '@/services/types';
import { runPendingAction } from '@/stores/sessionStore';
import { resolveLanguage } from '@/stores/settingsStore';

type SignInOutcome = 'newMember' | 'returningMember' | 'cancelled' | 'refused';

interface SignInFlow {
  isSigningIn: boolean;
  /** Why the last attempt left the user a guest. */
  failureMessage: string | null;
  signIn: () => void;
}

export function useSignIn(): SignInFlow {
  const { t } = useTranslation();
  const { services, sessionActions, sessionStore, settingsStore } = useRuntime();
  const getErrorMessage = useErrorMessage();
  const navigateBack = useNavigateBack();

  async function requestIdToken(): Promise<GoogleSignInResult> {
    try {
      return await services.googleSignIn.signIn();
    } catch (error) {
      throw new NetworkError(`Google sign-in failed: ${String(error)}`);
    }
  }

  const mutation = useExclusiveMutation({
    async mutationFn(): Promise<SignInOutcome> {
      const result = await requestIdToken();
      if (result.type !== 'success') return result.type;
      const { isNew } = await sessionActions.signIn(result.idToken, resolveLanguage(settingsStore.getState().language));
      return isNew ? 'newMember' : 'returningMember';
    },
  });

  function handleOutcome(result: SignInOutcome): void {
    if (result === 'newMember') router.replace('/profile-setup');
    if (result === 'returningMember') {
      navigateBack();
      runPendingAction(sessionStore);
    }
  }

  function getFailureMessage(): string | null {
    const { data: outcome, error } = mutation;
    if (error) return getErrorMessage(error);
    return outcome === 'cancelled' || outcome === 'refused' ? t(`auth.${outcome}`) : null;
  }

  return {
    isSigningIn: mutation.isPending,
    failureMessage: getFailureMessage(),
    signIn: () => mutation.mutate(undefined, { onSuccess: handleOutcome }),
  };
}
