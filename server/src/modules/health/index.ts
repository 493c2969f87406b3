import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.ts';
import { UnavailableError } from '../../http/errors.ts';
import type { ServerModule } from '../../serverModule.ts';

export const healthModule: ServerModule = {
  routes: [
    defineRoute({
      operationId: 'getHealth',
      summary: 'Succeeds once the database answers',
      method: 'get',
      path: '/health',
      access: 'public',
      tags: [],
      response: z.object({ status: z.literal('ok') }),
      async handle({ pool }) {
        try {
          await pool.query('SELECT 1');
        } catch (error) {
          throw new UnavailableError('The database is not answering.', error);
        }
        return { status: 'ok' } as const;
      },
    }),
  ],
};
