import { DAY_MS, getAgeMs } from './time';

export const REWARD_PASS_MS = DAY_MS;

interface PremiumFields {
  subscriptionActive: boolean;
  premiumUntil: string | null;
}

/** Zero when `endsAt` is null or has passed. */
export function getRemainingMs(endsAt: string | null, nowMs: number): number {
  return endsAt === null ? 0 : Math.max(0, -getAgeMs(endsAt, nowMs));
}

/** `user` is null for a guest. */
export function hasPremium(user: PremiumFields | null, nowMs: number): boolean {
  return user !== null && (user.subscriptionActive || getRemainingMs(user.premiumUntil, nowMs) > 0);
}
