import { ApiError } from '../common/errors.js';

/** The current state of a subscription in the store. */
export interface Subscription {
  /** The same for every receipt and renewal of one subscription. */
  providerRef: string;
  startsAt: Date;
  endsAt: Date;
  isRefunded: boolean;
}

/** A reward that the ad vendor has confirmed through its server-side callback. */
export interface Reward {
  /** Unique per watched ad. */
  providerRef: string;
  /** The member whom the ad was shown to. */
  userId: string;
}

/** `verify` resolves to null if the vendor does not recognise `proof`, and rejects if the vendor is unreachable. */
export interface Verifier<Result> {
  verify(proof: string): Promise<Result | null>;
}

/** For a deployment without a billing or ad vendor: nothing grants premium. */
export const refusingVerifier: Verifier<never> = { verify: () => Promise.resolve(null) };

/** Reports a vendor outage as a 503, so that the app keeps `proof` and tries again. */
export async function verifyWithVendor<Result>(verifier: Verifier<Result>, proof: string): Promise<Result | null> {
  try {
    return await verifier.verify(proof);
  } catch (cause) {
    throw new ApiError('SERVICE_UNAVAILABLE', 'the billing or ad vendor is unavailable', {}, { cause });
  }
}
