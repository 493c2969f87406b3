import { z } from 'zod';
import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { calendarDateSchema } from '../../http/inputSchemas.ts';
import {
  createCursorSchema,
  createPageSchema,
  toPage,
  toSinglePage,
} from '../../http/pagination.ts';
import { userSchema } from '../users/schemas.ts';
import { getRewards } from './getRewards.ts';
import { listCheckInsOfMonth, listWalletEntries } from './queries.ts';
import { rewardsSchema, walletEntrySchema } from './schemas.ts';
import { checkInUser } from './streak.ts';

export const rewardRoutes: Route[] = [
  defineRoute({
    operationId: 'getRewards',
    summary: 'Get the wallet balance, streak and referral code',
    method: 'get',
    path: '/me/rewards',
    access: 'user',
    tags: ['Rewards'],
    response: rewardsSchema,
    handle: (context, { session }) => getRewards(context, session.userId),
  }),
  defineRoute({
    operationId: 'listWalletEntries',
    summary: "List the wallet's ledger, newest first",
    method: 'get',
    path: '/me/wallet-entries',
    access: 'user',
    tags: ['Rewards'],
    query: z.object({
      cursor: createCursorSchema(z.string().regex(/^\d{1,18}$/)),
    }),
    response: createPageSchema(walletEntrySchema),
    async handle({ pool }, { session, query }) {
      const rows = await listWalletEntries(pool, session.userId, query.cursor);
      return toPage(rows, (row) => row.id);
    },
  }),
  defineRoute({
    operationId: 'createCheckIn',
    summary: 'Check in for today, India time',
    method: 'post',
    path: '/me/check-ins',
    access: 'user',
    tags: ['Me', 'Rewards'],
    status: 201,
    response: userSchema,
    handle: (context, { session }) => checkInUser(context, session.userId),
  }),
  defineRoute({
    operationId: 'listCheckIns',
    summary: 'List the check-ins of one month',
    method: 'get',
    path: '/me/check-ins',
    access: 'user',
    tags: ['Rewards'],
    query: z.object({ dateInMonth: calendarDateSchema }),
    response: createPageSchema(z.object({ date: z.iso.date() })),
    handle: async ({ pool }, { session, query }) =>
      toSinglePage(
        await listCheckInsOfMonth(pool, session.userId, query.dateInMonth),
      ),
  }),
];
