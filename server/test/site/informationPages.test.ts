import { expect, test } from 'vitest';
import { setUpStaff } from '../support/catalogueBuilders.ts';
import { readBody } from '../support/serverClient.ts';
import { fetchPageHtml, fetchPageText } from '../support/sitePages.ts';
import { startTestServer } from '../support/testServer.ts';

const PATHS = [
  '/',
  '/trips',
  '/about',
  '/contact',
  '/terms',
  '/privacy',
  '/refund-policy',
  '/shipping-policy',
  '/delete-account',
];

async function setUpOperator(changes: object) {
  const { server, staff } = await setUpStaff();
  await readBody(staff.patch('/staff/operator', changes));
  return server;
}

test.each(PATHS)(
  '%s opens for an operator without details, and the home page links to it',
  async (path) => {
    const server = await startTestServer();

    expect(await fetchPageHtml(server, path)).not.toMatch(
      /null|undefined|href=""|<script/,
    );
    expect(await fetchPageHtml(server, '/')).toContain(`href="${path}"`);
  },
);

test.each(['/about', '/contact'])(
  '%s shows the office address and the tourism registration',
  async (path) => {
    const server = await setUpOperator({
      address: 'Boulevard Road\nSrinagar 190001',
      tourismRegistrationNumber: 'JKEA00001234',
    });

    expect(await fetchPageText(server, path)).toContain(
      'Office Boulevard Road Srinagar 190001 Tourism registration JKEA00001234',
    );
  },
);

test.each([
  [{ helplinePhone: '0194 250 2279' }, 'tel:+911942502279'],
  [{ whatsappPhone: '98765 43210' }, 'https://wa.me/919876543210?text='],
  [{ email: 'hello@example.com' }, 'mailto:hello@example.com'],
  [
    { address: 'Dar & Sons' },
    'https://www.google.com/maps/search/?api=1&query=Dar%20%26%20Sons',
  ],
])('with %o, the contact page links to %s', async (changes, expectedUrl) => {
  const server = await setUpOperator(changes);

  expect(await fetchPageHtml(server, '/contact')).toContain(
    `class="card-link" href="${expectedUrl}"`,
  );
});

test.each(['name', 'address', 'tourismRegistrationNumber', 'aboutText'])(
  "markup in the operator's %s stays text",
  async (field) => {
    const server = await setUpOperator({ [field]: 'Dar <b>Sons' });

    const { text } = await server.guest.get('/about');

    expect(text).toContain('Dar &lt;b&gt;Sons');
    expect(text).not.toContain('<b>');
  },
);

test("the refund policy states the operator's current fees", async () => {
  const server = await setUpOperator({
    refundPolicy: [
      { minDaysBefore: 10, feePct: 5 },
      { minDaysBefore: 0, feePct: 60 },
    ],
  });

  expect(await fetchPageText(server, '/refund-policy')).toContain(
    '10 days or more 5% Under 10 days 60%',
  );
});

test('a page allows images from PUBLIC_BASE_URL, and no script', async () => {
  const server = await startTestServer({
    environment: { PUBLIC_BASE_URL: 'https://pamposh.test' },
  });

  const { headers } = await server.guest.get('/');

  expect(headers['content-security-policy']).toContain(
    "script-src 'none'; img-src 'self' https://pamposh.test",
  );
});

test.each([
  'inter-latin-400-normal.woff2',
  'inter-latin-ext-400-normal.woff2',
  'poppins-latin-600-normal.woff2',
  'poppins-latin-ext-600-normal.woff2',
])('the font %s is served', async (fileName) => {
  const server = await startTestServer();

  const response = await server.guest.get(`/static/fonts/${fileName}`);

  expect(response).toMatchObject({ status: 200, type: 'font/woff2' });
});

test('a browser gets a 404 page for an unknown path', async () => {
  const server = await startTestServer();

  const response = await server.guest
    .get('/unknown')
    .accept('text/html,application/xhtml+xml,*/*;q=0.8');

  expect(response).toMatchObject({ status: 404, type: 'text/html' });
});
