import type { Request } from 'express';
import type { Context, Session, SessionLookup } from '../context.ts';
import type { Access } from './defineRoute.ts';
import { ForbiddenError, UnauthorizedError } from './errors.ts';
import { createRateLimiter } from './rateLimiter.ts';

export type Authorizer = (
  request: Request,
  access: Access,
) => Promise<Session | undefined>;

/**
 * Mobile carriers put many users behind one address. Requests with a session
 * therefore count against the user, and only the others against the address.
 */
export function createAuthorizer(
  context: Context,
  findSession: SessionLookup,
): Authorizer {
  const { userRequestsPerMinute, addressRequestsPerMinute } = context.config;
  const userLimiter = createRateLimiter(userRequestsPerMinute);
  const addressLimiter = createRateLimiter(addressRequestsPerMinute);

  async function findRequestSession(
    request: Request,
  ): Promise<Session | undefined> {
    const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    return token ? findSession(context, token) : undefined;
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
      throw new UnauthorizedError();
    }

    await userLimiter.consume(session.userId);
    if (access === 'staff' && session.role !== 'staff') {
      throw new ForbiddenError();
    }
    return session;
  };
}
