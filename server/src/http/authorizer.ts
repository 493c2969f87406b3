import type { Request } from 'express';
import type { Context, Session, SessionLookup } from '../context.ts';
import type { Access } from './defineRoute.ts';
import { ForbiddenError, RequestError, UnauthorizedError } from './errors.ts';
import { createRateLimiter } from './rateLimiter.ts';

export type Authorizer = (
  request: Request,
  access: Access,
) => Promise<Session | undefined>;

export interface SessionLookups {
  findSession: SessionLookup;
  /** True for a token whose account has been erased. */
  isErasedSession: (context: Context, token: string) => Promise<boolean>;
}

export function assertStaff(session: Session): void {
  if (session.role !== 'staff') throw new ForbiddenError();
}

export function assertManager(session: Session): void {
  assertStaff(session);
  if (session.isManager) return;
  throw new RequestError(
    403,
    'manager_required',
    'Only a manager can do this.',
  );
}

function getBearerToken(request: Request): string | undefined {
  return request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
}

/**
 * Mobile carriers put many users behind one address. Requests with a session
 * therefore count against the user, and only the others against the address.
 */
export function createAuthorizer(
  context: Context,
  { findSession, isErasedSession }: SessionLookups,
): Authorizer {
  const { userRequestsPerMinute, addressRequestsPerMinute } = context.config;
  const userLimiter = createRateLimiter(userRequestsPerMinute);
  const addressLimiter = createRateLimiter(addressRequestsPerMinute);

  async function findRequestSession(
    request: Request,
  ): Promise<Session | undefined> {
    const token = getBearerToken(request);
    return token ? findSession(context, token) : undefined;
  }

  async function createSessionError(request: Request): Promise<RequestError> {
    const token = getBearerToken(request);
    return token && (await isErasedSession(context, token))
      ? new RequestError(401, 'account_erased', (t) =>
          t('errors.accountErased'),
        )
      : new UnauthorizedError();
  }

  // A public route skips the session query until the address is over its limit.
  async function limitPublicRequest(request: Request): Promise<void> {
    try {
      await addressLimiter.consume(String(request.ip));
    } catch (error) {
      const session = await findRequestSession(request);
      if (!session) throw error;
      await userLimiter.consume(session.userId);
    }
  }

  return async (request, access) => {
    if (access === 'public') {
      await limitPublicRequest(request);
      return undefined;
    }

    const session = await findRequestSession(request);
    if (!session) {
      await addressLimiter.consume(String(request.ip));
      if (access === 'optional') return undefined;
      throw await createSessionError(request);
    }

    await userLimiter.consume(session.userId);
    if (access === 'staff') assertStaff(session);
    if (access === 'manager') assertManager(session);
    return session;
  };
}
