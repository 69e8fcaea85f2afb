import type { Viewer } from '../auth/viewer.js';
import { ApiError } from '../common/errors.js';
import { addMilliseconds, DAY_MS, isInFuture, SECOND_MS } from '../common/time.js';
import { publishEvents } from '../realtime/events.js';
import type { Services } from '../services.js';
import type { User } from '../users/schemas.js';
import { lockMember } from '../users/service.js';
import { toUser } from '../users/user.js';
import { insertRewardPass, updatePassTimes } from './queries.js';
import { verifyWithVendor } from './verifiers.js';

const PASS_DURATION_MS = DAY_MS;
const REWARD_COOLDOWN_MS = DAY_MS;

export async function claimReward(
  { db, clock, rewardVerifier }: Services,
  { userId }: Viewer,
  rewardToken: string,
): Promise<User> {
  const reward = await verifyWithVendor(rewardVerifier, rewardToken);
  if (reward?.userId !== userId) throw new ApiError('REWARD_INVALID', 'rewardToken was not issued to this member');

  return db.runTransaction(async (tx) => {
    const user = await lockMember(tx, userId);
    const now = clock.now();
    const premiumUntil = addMilliseconds(now, PASS_DURATION_MS);
    if (!(await insertRewardPass(tx, reward, now, premiumUntil))) {
      throw new ApiError('REWARD_INVALID', 'rewardToken has already been used');
    }
    if (isInFuture(user.nextRewardAt, now)) {
      const retryAfterSeconds = Math.ceil((user.nextRewardAt.getTime() - now.getTime()) / SECOND_MS);
      throw new ApiError('REWARD_COOLDOWN', `the next reward is available in ${retryAfterSeconds} s`, {
        retryAfterSeconds,
      });
    }

    const nextRewardAt = addMilliseconds(now, REWARD_COOLDOWN_MS);
    await updatePassTimes(tx, userId, premiumUntil, nextRewardAt);
    await publishEvents(tx, [{ type: 'accountChanged', userId }]);
    return toUser({ ...user, premiumUntil, nextRewardAt }, now);
  });
}
