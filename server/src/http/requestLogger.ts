import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { SECRET_TOKEN_PATTERN } from '../utils/randomCodes.ts';

/** Drops the query, which can hold a name or a phone number, and any token. */
function redactUrl(url: string): string {
  return url.replace(/\?.*/, '').replace(SECRET_TOKEN_PATTERN, '[Redacted]');
}

export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    customLogLevel: (_request, response) =>
      response.statusCode >= 500 ? 'error' : 'info',
    serializers: {
      req: ({ method, url }: { method: string; url: string }) => ({
        method,
        path: redactUrl(url),
      }),
      res: ({ statusCode }: { statusCode: number }) => ({ statusCode }),
    },
  });
}
