import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { exchangeGoogleCode } from './googleRedirect.ts';
import { getUser } from './queries.ts';
import {
  googleCodeRequestSchema,
  googleTokenSchema,
  signInRequestSchema,
  signInResultSchema,
  userChangesSchema,
  userSchema,
} from './schemas.ts';
import { revokeSession } from './sessions.ts';
import { signInUser } from './signInUser.ts';
import { updateMe } from './updateMe.ts';

export const userRoutes: Route[] = [
  defineRoute({
    operationId: 'signIn',
    summary: 'Exchange a Google or Apple ID token for a session',
    method: 'post',
    path: '/auth/google',
    access: 'public',
    tags: [],
    body: signInRequestSchema,
    response: signInResultSchema,
    handle: (context, { body }) => signInUser(context, body),
  }),
  defineRoute({
    operationId: 'exchangeGoogleCode',
    summary:
      "Exchange the Android app's authorization code for a Google ID token",
    method: 'post',
    path: '/auth/google/token',
    access: 'public',
    tags: [],
    body: googleCodeRequestSchema,
    response: googleTokenSchema,
    handle: (context, { body }) => exchangeGoogleCode(context, body),
  }),
  defineRoute({
    operationId: 'signOut',
    summary: 'Revoke the current session',
    method: 'delete',
    path: '/auth/session',
    access: 'user',
    tags: [],
    handle: (context, { session }) => revokeSession(context, session),
  }),
  defineRoute({
    operationId: 'getMe',
    summary: 'Get the signed-in user',
    method: 'get',
    path: '/me',
    access: 'user',
    tags: ['Me'],
    response: userSchema,
    handle: ({ pool }, { session }) => getUser(pool, session.userId),
  }),
  defineRoute({
    operationId: 'updateMe',
    summary: "Change the signed-in user's details and settings",
    method: 'patch',
    path: '/me',
    access: 'user',
    tags: ['Me'],
    body: userChangesSchema,
    response: userSchema,
    handle: (context, { session, body }) => updateMe(context, session, body),
  }),
];
