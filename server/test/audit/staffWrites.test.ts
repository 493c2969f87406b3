import { openAsBlob } from 'node:fs';
import { expect, test } from 'vitest';
import { encodeRequest } from '../faults/encodeRequest.ts';
import { setUpInputRecords } from '../faults/inputRecords.ts';
import { startRollbackServer } from '../faults/rollbackServer.ts';
import { listValidRequests } from '../faults/validRequests.ts';
import {
  createTestImage,
  SAMPLE_VIDEO_PATH,
} from '../support/catalogueBuilders.ts';
import { createApiClient, fetchItems } from '../support/serverClient.ts';

const WALK_TIMEOUT_MS = 120_000;
/** Besides the staff's own routes, those that act on a traveller's booking. */
const WRITE_PATH_PATTERN = /^\/(staff|bookings\/{id}|payments)/;
/** An id, an ISO date, an enum value, a property name, or an id without a name. */
const UNREADABLE_PATTERN =
  /[\da-f]{8}-[\da-f]{4}|\d{4}-\d\d-\d\d|[a-z]_[a-z]|\b[a-z]+[A-Z]|[Pp]aise|undefined|\[object|A deleted record/;

async function encodeStaffRequest(request, { token }) {
  const encodedRequest = encodeRequest({ ...request, token });
  if (request.contentType !== 'multipart/form-data') return encodedRequest;

  const file =
    request.name === 'uploadVideo'
      ? await openAsBlob(SAMPLE_VIDEO_PATH)
      : new Blob([await createTestImage().jpeg().toBuffer()]);
  const body = new FormData();
  body.set('file', file, 'upload');
  return {
    ...encodedRequest,
    headers: { Authorization: `Bearer ${token}` },
    body,
  };
}

async function countEventsWithToken(pool) {
  const { rowCount } = await pool.query(`
    SELECT FROM audit_events, (
      SELECT token FROM payment_links UNION SELECT checkout_token FROM payments
      UNION SELECT token FROM quotations
    ) AS tokens WHERE strpos(audit_events::text, token) > 0`);
  return rowCount;
}

function listShownTexts({ description, changes }) {
  return [description, ...changes.flatMap(Object.values)].filter(Boolean);
}

function findFault({ path }, { status, inspection }) {
  if (status >= 400)
    return path.startsWith('/staff') ? `has status ${status}` : undefined;
  const { newEntries, tokenCount } = inspection;
  if (newEntries.length === 0) return 'records no audit event';
  if (tokenCount > 0) return 'records a token';
  const unreadableText = newEntries
    .flatMap(listShownTexts)
    .find((text) => UNREADABLE_PATTERN.test(text));
  return unreadableText && `shows "${unreadableText}"`;
}

/** Sends each valid write as staff, and returns a line for each faulty one. */
async function walkStaffWrites() {
  const records = await setUpInputRecords();
  const { server, staff } = records;
  const [lastEntry] = await fetchItems(staff, '/staff/audit-events');
  const sendRequest = await startRollbackServer(
    server,
    async ({ url, pool }) => {
      const entries = await fetchItems(
        createApiClient(url, staff.token),
        '/staff/audit-events',
      );
      return {
        newEntries: entries.filter(
          ({ id, actorId }) =>
            Number(id) > Number(lastEntry.id) && actorId === staff.user.id,
        ),
        tokenCount: await countEventsWithToken(pool),
      };
    },
  );

  const faults = [];
  const writeRequests = listValidRequests(records).filter(
    ({ method, path }) => method !== 'GET' && WRITE_PATH_PATTERN.test(path),
  );
  for (const request of writeRequests) {
    const response = await sendRequest(
      await encodeStaffRequest(request, staff),
    );
    const fault = findFault(request, response);
    if (fault) faults.push(`${request.name} ${fault}`);
  }
  return { faults, requestCount: writeRequests.length };
}

test(
  'every staff write records an audit event that staff can read',
  { timeout: WALK_TIMEOUT_MS },
  async () => {
    const { faults, requestCount } = await walkStaffWrites();

    expect(faults).toEqual([]);
    expect(requestCount).toBeGreaterThan(50);
  },
);
