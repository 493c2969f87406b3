import { z } from 'zod';

export const walletEntrySchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    amountPaise: z.int(),
    reason: z
      .enum([
        'referral',
        'upi_cashback',
        'streak',
        'redeem',
        'redeem_reversal',
        'late_redeem',
        'cashback_reversal',
        'referral_reversal',
        'refund',
        'forfeit',
      ])
      .meta({ id: 'WalletReason' }),
    refId: z.string(),
    packageTitle: z.string().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'WalletEntry' });

export type WalletEntry = z.output<typeof walletEntrySchema>;

const lockedRewardSchema = z
  .object({ amountPaise: z.int(), spendableOn: z.iso.date() })
  .meta({ id: 'LockedReward' });

export type LockedReward = z.output<typeof lockedRewardSchema>;

export const rewardsSchema = z
  .object({
    walletPaise: z.int(),
    lockedRewards: z.array(lockedRewardSchema).meta({
      description:
        "Parts of `walletPaise` that wait until a referred friend's booking can no longer be cancelled free.",
    }),
    walletLimitPct: z.int(),
    referralCode: z.string(),
    referralRewardPaise: z.int(),
    streakCount: z.int().meta({ description: '0 once a day has been missed.' }),
    lastCheckinDate: z.iso.date().nullable(),
    streakRewardDay: z.int(),
    streakRewardPaise: z.int(),
  })
  .meta({ id: 'Rewards' });

export type Rewards = z.output<typeof rewardsSchema>;
