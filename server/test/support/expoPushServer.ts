import express from 'express';
import { Pool } from 'undici';
import { createExpoPushSender } from '../../src/integrations/push/expoPushSender.ts';
import { startLocalServer } from './localServer.ts';

const ACCESS_TOKEN = 'test-access-token';
const MAX_MESSAGE_COUNT = 100;

function buildFailure(token: string, error: string) {
  return {
    status: 'error',
    message: `Cannot deliver to "${token}"`,
    details: { error },
  };
}

function sendRequestError(
  response: express.Response,
  status: number,
  code: string,
) {
  response.status(status).json({ errors: [{ code, message: code }] });
}

/** Starts a local Expo push API for the current test, with the real adapter. */
export async function startExpoPushServer(settingsOverrides = {}) {
  const messages = [];
  /** Expo's error codes by push token. */
  const ticketErrors = new Map<string, string>();
  const receiptErrors = new Map<string, string>();
  /** The next requests fail with these statuses. */
  const failureStatuses: number[] = [];
  /** The next requests hang before they send these parts of the response. */
  const stalledParts: ('headers' | 'body')[] = [];
  const tokensByReceiptId = new Map<string, string>();

  function acceptMessage(message) {
    const error = ticketErrors.get(message.to);
    if (error) return buildFailure(message.to, error);
    messages.push(message);
    const id = `receipt-${messages.length}`;
    tokensByReceiptId.set(id, message.to);
    return { status: 'ok', id };
  }

  function buildReceipt(receiptId: string) {
    const token = tokensByReceiptId.get(receiptId);
    if (!token) return undefined;
    const error = receiptErrors.get(token);
    return error ? buildFailure(token, error) : { status: 'ok' };
  }

  const app = express().use(express.json(), (request, response, next) => {
    if (request.get('Authorization') !== `Bearer ${ACCESS_TOKEN}`) {
      return sendRequestError(response, 401, 'UNAUTHORIZED');
    }
    const status = failureStatuses.shift();
    if (status) return sendRequestError(response, status, 'INJECTED_FAULT');
    const stalledPart = stalledParts.shift();
    if (stalledPart === 'headers') return;
    if (stalledPart === 'body') return response.type('json').write('{');
    next();
  });
  app.post('/--/api/v2/push/send', ({ body }, response) => {
    if (body.length > MAX_MESSAGE_COUNT) {
      return sendRequestError(response, 400, 'PUSH_TOO_MANY_NOTIFICATIONS');
    }
    response.json({ data: body.map(acceptMessage) });
  });
  app.post('/--/api/v2/push/getReceipts', ({ body }, response) => {
    response.json({
      data: Object.fromEntries(body.ids.map((id) => [id, buildReceipt(id)])),
    });
  });

  const url = await startLocalServer(app);
  const pushSender = createExpoPushSender({
    accessToken: ACCESS_TOKEN,
    // A Pool connects only to its own origin, whichever URL the SDK requests.
    createDispatcher: (options) => new Pool(url, options),
    ...settingsOverrides,
  });
  return {
    pushSender,
    messages,
    ticketErrors,
    receiptErrors,
    failureStatuses,
    stalledParts,
  };
}
