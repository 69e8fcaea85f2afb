import type { IdTokenVerifier } from '../src/auth/id-token-verifier.js';
import { ApiError } from '../src/common/errors.js';

const DEV_TOKEN_PATTERN = /^dev:[^\p{C}]{1,100}$/u;

/** Accepts `dev:<name>`, which in lower case is also the subject, so that `dev:Mio` is the sample member `dev:mio`. */
export function createFakeIdTokenVerifier(): IdTokenVerifier {
  return {
    verify: (idToken) =>
      DEV_TOKEN_PATTERN.test(idToken)
        ? Promise.resolve(idToken.toLowerCase())
        : Promise.reject(new ApiError('INVALID_ID_TOKEN', 'idToken must have the form dev:<name>')),
  };
}
