import { z } from '@hono/zod-openapi';
import { storableStringSchema } from '../common/text.js';

export const newPurchaseSchema = z
  .object({
    receipt: storableStringSchema.min(1),
    isRestore: z.boolean().optional().openapi({ description: 'Moves the receipt here if another account holds it.' }),
  })
  .openapi('NewPurchase');

export const rewardClaimSchema = z
  .object({ rewardToken: storableStringSchema.min(1).max(4096) })
  .openapi('RewardClaim');

export type NewPurchase = z.infer<typeof newPurchaseSchema>;
