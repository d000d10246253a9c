import { z } from 'zod';

import { planIdSchema } from './products';

const checkCountSchema = z.int().nonnegative();

export const accountSchema = z.object({
  userId: z.uuid(),
  email: z.string(),
  plan: z.enum(['none', ...planIdSchema.options]),
  planRenewsAt: z.iso
    .datetime()
    .nullable()
    .describe('End of the paid period of a plan that renews.'),
  planEndsAt: z.iso
    .datetime()
    .nullable()
    .describe('End of the paid period of a cancelled plan.'),
  nextPlan: planIdSchema
    .nullable()
    .describe('The plan that starts at planRenewsAt.'),
  checkBalance: checkCountSchema.describe(
    'Checks that can be spent: the unused allowance plus pack checks.',
  ),
  monthlyAllowance: checkCountSchema,
  allowanceUsed: checkCountSchema,
});

export type Account = z.infer<typeof accountSchema>;
