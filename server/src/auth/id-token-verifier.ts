import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { ApiError } from '../common/errors.js';

const GOOGLE_JWKS_URL = new URL('https://www.googleapis.com/oauth2/v3/certs');
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

/** The errors that the token causes. Any other error means that the key set could not be fetched. */
const TOKEN_ERROR_TYPES = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

export interface IdTokenVerifier {
  /** Returns the token's subject, or rejects with INVALID_ID_TOKEN. */
  verify(idToken: string): Promise<string>;
}

function throwVerificationError(cause: Error): never {
  if (TOKEN_ERROR_TYPES.some((errorType) => cause instanceof errorType)) {
    throw new ApiError('INVALID_ID_TOKEN', `idToken is invalid: ${cause.message}`);
  }
  throw new ApiError('SERVICE_UNAVAILABLE', "Google's signing keys are unavailable", {}, { cause });
}

export function createGoogleIdTokenVerifier(clientIds: string[], jwksUrl = GOOGLE_JWKS_URL): IdTokenVerifier {
  const keySet = createRemoteJWKSet(jwksUrl);
  return {
    async verify(idToken) {
      const { payload } = await jwtVerify(idToken, keySet, {
        algorithms: ['RS256'],
        issuer: GOOGLE_ISSUERS,
        audience: clientIds,
        requiredClaims: ['exp'],
      }).catch(throwVerificationError);
      if (!payload.sub) throw new ApiError('INVALID_ID_TOKEN', 'idToken has no "sub" claim');
      return payload.sub;
    },
  };
}
