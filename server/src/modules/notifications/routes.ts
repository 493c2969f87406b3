import { z } from 'zod';
import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { createTextSchema } from '../../http/inputSchemas.ts';
import { replacePushToken } from './queries.ts';

export const notificationRoutes: Route[] = [
  defineRoute({
    operationId: 'registerPushToken',
    summary: "Send this session's notifications to a device",
    method: 'put',
    path: '/me/push-token',
    access: 'user',
    tags: [],
    body: z
      .object({ token: createTextSchema(200).min(1) })
      .meta({ id: 'PushRegistration' }),
    handle: ({ pool }, { session, body }) =>
      replacePushToken(pool, session.id, body.token),
  }),
];
