import { expect, test } from 'vitest';
import { translateLineText } from '../../src/shared/bookingLines.ts';
import { payTestBooking, setUpHold, UNKNOWN_ID } from '../support/builders.ts';
import { setUpReferredHold } from '../support/money.ts';
import { recordPushes } from '../support/push.ts';
import { readBody } from '../support/serverClient.ts';
import { startTestServer } from '../support/testServer.ts';

test.each([
  ['hi-IN,hi;q=0.9', 'आप आज चेक-इन कर चुके हैं। कल फिर आइए।'],
  ['fr', "You've already checked in today. Come back tomorrow."],
])(
  'Accept-Language %s selects the message of an error',
  async (language, expectedMessage) => {
    const traveller = await (await startTestServer()).signIn();
    await readBody(traveller.post('/me/check-ins'));

    const response = await traveller
      .post('/me/check-ins')
      .set('Accept-Language', language);

    expect(response.body.message).toBe(expectedMessage);
  },
);

test('a field error is translated', async () => {
  const traveller = await (await startTestServer()).signIn();

  const response = await traveller
    .put('/me/push-token', {})
    .set('Accept-Language', 'hi');

  expect(response.body.fieldErrors).toEqual({ token: 'यह भरना ज़रूरी है।' });
});

test("a push is in the account's language", async () => {
  const { server, referrer, traveller, booking } = await setUpReferredHold();
  await readBody(referrer.patch('/me', { locale: 'hi' }));
  const listPushes = await recordPushes(server, referrer);

  await payTestBooking(traveller, booking);

  expect(await listPushes()).toMatchObject([
    { body: '₹500 आपके वॉलेट में आ गए हैं।' },
  ]);
});

test("a field error's limit is translated with it", async () => {
  const traveller = await (await startTestServer()).signIn();

  const response = await traveller
    .patch('/me', { name: 'a'.repeat(81) })
    .set('Accept-Language', 'hi');

  expect(response.body.message).toBe('ज़्यादा से ज़्यादा 80 अक्षर लिखें।');
});

test('a missing record has a whole sentence', async () => {
  const traveller = await (await startTestServer()).signIn();

  const response = await traveller
    .get(`/bookings/${UNKNOWN_ID}`)
    .set('Accept-Language', 'hi');

  expect(response.body.message).toBe('हमें वह बुकिंग नहीं मिली।');
});

test("a status push is in the account's language", async () => {
  const { server, traveller, booking } = await setUpHold();
  await readBody(traveller.patch('/me', { locale: 'hi' }));
  const listPushes = await recordPushes(server, traveller);

  await payTestBooking(traveller, booking);

  expect(await listPushes()).toMatchObject([{ title: 'एडवांस मिल गया' }]);
});

test.each([
  ['Extra bed', 'एक्स्ट्रा बेड'],
  ['Cancellation fee, 20%', 'रद्द करने का शुल्क, 20%'],
  ['Gondola', 'Gondola'],
])('the price line "%s" is "%s" in Hindi', (description, expectedText) => {
  expect(translateLineText(description, 'hi')).toBe(expectedText);
});
