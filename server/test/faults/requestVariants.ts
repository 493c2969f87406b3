import { omitBy } from 'es-toolkit';
import { UNKNOWN_ID } from '../support/builders.ts';
import { listMutations } from './mutations.ts';

const RAW_BODIES = {
  'truncated JSON': { rawBody: '{"text":' },
  'JSON null': { rawBody: 'null' },
  'deeply nested JSON': { rawBody: '['.repeat(20_000) + ']'.repeat(20_000) },
  'a __proto__ key': { rawBody: '{"__proto__":{"id":1}}' },
  '200 kB': { rawBody: JSON.stringify({ text: 'x'.repeat(200_000) }) },
  '2,000 form fields': { rawBody: 'a=%E0&'.repeat(2000) },
  'invalid gzip': { rawBody: '{}', headers: { 'Content-Encoding': 'gzip' } },
  'an unknown encoding': {
    rawBody: '{}',
    headers: { 'Content-Encoding': 'zip' },
  },
  'an unknown charset': {
    rawBody: '{}',
    contentType: 'application/json; charset=utf-99',
  },
  'an invalid content type': { rawBody: '{}', contentType: ';;=' },
  'truncated multipart data': {
    rawBody:
      '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ntext',
    contentType: 'multipart/form-data; boundary=x',
  },
  'a text file': {
    rawBody:
      '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ntext\r\n--x--',
    contentType: 'multipart/form-data; boundary=x',
  },
};

const CURSOR_VALUES = {
  id: UNKNOWN_ID,
  instant: '2027-03-01T04:30:00Z',
  date: '2027-03-01',
  number: 1,
  flag: true,
};

/** Most lists read their own fields from one object, and ignore the others. */
function buildCursorKey(
  operationId: string,
  { id, instant, date, number, flag },
) {
  if (operationId.endsWith('ChatMessages')) return number ?? null;
  if (operationId === 'listWalletEntries')
    return JSON.stringify(number ?? null);
  return {
    id,
    userId: id,
    createdAt: instant,
    endsAt: instant,
    lastSentAt: instant,
    startDate: date,
    closedStartDate: date,
    sortKey: number,
    openReportCount: number,
    isUnanswered: flag,
  };
}

function mutatePart(request, part: 'params' | 'query' | 'headers' | 'body') {
  return listMutations(request[part] ?? {}, `${request.name} ${part}`).map(
    ({ description, value }) => ({
      ...request,
      name: description,
      [part]: value,
    }),
  );
}

export function mutateParameters(request) {
  return [
    ...mutatePart(request, 'params'),
    ...mutatePart(request, 'query'),
    ...mutatePart(request, 'headers'),
    { ...request, path: request.path.replace(/{\w+}/, '%E0%A') },
  ];
}

/** An unchanged expected amount would reject the request before the mutation is used. */
export function mutateBody(request) {
  return mutatePart(request, 'body').map((variant) => ({
    ...variant,
    body: omitBy(
      variant.body,
      (value, name) =>
        /^expected.*Paise$/.test(name) && value === request.body[name],
    ),
  }));
}

export function mutateCursor(request) {
  if (!('cursor' in (request.query ?? {}))) return [];
  return listMutations(CURSOR_VALUES, `${request.name} cursor`).map(
    ({ description, value }) => {
      const json = JSON.stringify(buildCursorKey(request.name, value));
      const cursor = Buffer.from(json).toString('base64url');
      return {
        ...request,
        name: description,
        query: { ...request.query, cursor },
      };
    },
  );
}

export function replaceBooking(request, records) {
  if (!request.path.includes('/bookings/{id}')) return [];
  return [
    'hold',
    'confirmedBooking',
    'completedBooking',
    'cancelledBooking',
  ].map((recordName) => ({
    ...request,
    name: `${request.name} on ${recordName}`,
    params: { id: records[recordName].id },
  }));
}

export function replaceBody(request) {
  if (request.method === 'GET') return [];
  return Object.entries(RAW_BODIES).map(([description, overrides]) => ({
    ...request,
    ...overrides,
    name: `${request.name} with ${description}`,
  }));
}
