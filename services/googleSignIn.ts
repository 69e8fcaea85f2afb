import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt, TokenError } from 'expo-auth-session';

import type { GoogleSignIn, GoogleSignInResult } from './types';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/** Google requires the application id as the scheme, and a single slash. */
const REDIRECT_URI = `${applicationId}:/oauthredirect`;

async function exchangeCode(request: AuthRequest, code: string): Promise<GoogleSignInResult> {
  try {
    const { idToken } = await exchangeCodeAsync(
      {
        clientId: request.clientId,
        redirectUri: request.redirectUri,
        code,
        extraParams: { code_verifier: request.codeVerifier ?? '' },
      },
      GOOGLE_ENDPOINTS,
    );
    return idToken ? { type: 'success', idToken } : { type: 'refused' };
  } catch (error) {
    if (error instanceof TokenError) return { type: 'refused' };
    throw error;
  }
}

export function createGoogleSignIn(clientId: string): GoogleSignIn {
  return {
    async signIn() {
      // The server keeps only the subject, so the request asks for neither name nor email.
      const request = new AuthRequest({
        clientId,
        redirectUri: REDIRECT_URI,
        scopes: ['openid'],
        prompt: Prompt.SelectAccount,
        usePKCE: true,
      });
      const result = await request.promptAsync(GOOGLE_ENDPOINTS);
      if (result.type === 'error') return { type: 'refused' };
      if (result.type !== 'success') return { type: 'cancelled' };
      return result.params.code ? exchangeCode(request, result.params.code) : { type: 'refused' };
    },
  };
}

export function isOAuthRedirect(url: string): boolean {
  return url.startsWith(REDIRECT_URI);
}
