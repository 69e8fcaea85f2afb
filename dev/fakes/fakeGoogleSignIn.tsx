import type { GoogleSignIn, GoogleSignInResult } from '@/services/types';

import { presentSheet } from '../components/SheetHost';

import { AccountPicker } from './AccountPicker';

export const fakeGoogleSignIn: GoogleSignIn = {
  signIn: () => presentSheet<GoogleSignInResult>({ type: 'cancelled' }, (close) => <AccountPicker onClose={close} />),
};
