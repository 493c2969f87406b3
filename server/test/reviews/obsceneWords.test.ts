import { expect, test } from 'vitest';
import { groupPackages } from '../../dev/seed/packages/group.ts';
import { honeymoonPackages } from '../../dev/seed/packages/honeymoon.ts';
import { soloPackages } from '../../dev/seed/packages/solo.ts';
import { yatraPackages } from '../../dev/seed/packages/yatra.ts';
import { groupReviews } from '../../dev/seed/reviews/group.ts';
import { honeymoonReviews } from '../../dev/seed/reviews/honeymoon.ts';
import { soloReviews } from '../../dev/seed/reviews/solo.ts';
import { yatraReviews } from '../../dev/seed/reviews/yatra.ts';
import { listObsceneWords } from '../../src/modules/reviews/obsceneWords.ts';
import {
  fetchReviews,
  postReview,
  setUpCompletedBooking,
} from '../support/reviews.ts';

test('a review is rejected at its text, with each obscene word named', async () => {
  const { server, traveller, departure, booking } =
    await setUpCompletedBooking();

  const response = await postReview(traveller, booking, {
    text: 'Shitty rooms, and the driver was an asshole.',
  });

  expect(response.status).toBe(400);
  expect(response.body.fieldErrors).toEqual({
    text: "We can't publish “Shitty” and “asshole”. Please reword your review.",
  });
  expect(await fetchReviews(server.guest, departure)).toEqual([]);
});

test('a rejected review can be reworded and posted', async () => {
  const { traveller, booking } = await setUpCompletedBooking();
  await postReview(traveller, booking, { text: 'The rooms were shit.' });

  const response = await postReview(traveller, booking, {
    text: 'The rooms were dirty.',
  });

  expect(response.status).toBe(201);
});

test.each([
  'FUCKING',
  'fuuuck',
  'f*ck',
  'fuckin',
  'motherfucker',
  'sh1t',
  'bullshit',
  'a$$hole',
  'bitches',
  'bastards',
  'dickhead',
  'faggot',
  'chutiya',
  'Maadarchod',
  'dumbass',
  'clusterfuck',
  'douchebag',
  'a55hole',
  'shit123',
  'b!tch',
  'f**k',
  'ch*tiya',
  'f.u.c.k',
  'chootiye',
  'bahanchod',
  'benchod',
  'madar chod',
  'bhosdi ke',
  'bsdk',
  'gaandu',
  'lawde',
  'harami',
  'haramkhor',
  'randi',
  'behen ke lode',
  'चूतिया',
  'मादरचोद',
  'भोसड़ीके',
  'गांडू',
  'हरामी',
  'حرامی',
  'بہن چود',
])('finds %s', (word) => {
  expect(listObsceneWords(`What a *${word}*, honestly!`)).toEqual([word]);
});

test.each([
  ['sh\u200Bit', 'shit'],
  ['𝐬𝐡𝐢𝐭', 'shit'],
])('finds the disguised %s', (text, expectedWord) => {
  expect(listObsceneWords(text)).toEqual([expectedWord]);
});

test.each([
  [
    'Hindi',
    'Bich mein chuttiya thi. Abbo aur behen ko chod diya, bus chut gayi, kamra ganda tha, kutiya achhi thi. Chhutiyan, chuttiyon, choti, chaddar, gandak, randhawa, bhosale, laddu, kamini, haram',
  ],
  ['Hindi in Devanagari', 'छुट्टियाँ बीच में छोड़ दीं, गंदा कमरा, लंडन, गांधी, कुटिया'],
  ['symbols', 'A 5*** hotel!Great food. **So** good. P.S. A B C'],
  [
    'names',
    'Dikshit, Harshit, Kshitij, Ashit, Shital, Anusha, Analjit, Pornima, Abeed, Hardik, Kunti, Wankhede, Fakir',
  ],
  [
    'places',
    'Anantnag, Assam, Pissu Top, Nigeen Lake, Tithwal, Fagu, Cumbum, Assi Ghat, Sinthan Pass, Shitala Mata',
  ],
  [
    'foods',
    'lassi, cumin, shiitake, rapeseed oil, gushtaba, rista, kahwa, tabak maaz, nadru yakhni, a cocktail',
  ],
  [
    'travel words',
    'Our driver-cum-guide put the shikara pass in the dicky. Same sex dorms, with assistance.',
  ],
  ['numbers', 'Room 455, seat A55, ₹7,175'],
  ['other scripts', 'बहुत सुंदर यात्रा، بہت خوبصورت'],
])('accepts ordinary %s', (_kind, text) => {
  expect(listObsceneWords(text)).toEqual([]);
});

test("accepts the demo's packages and reviews", () => {
  const text = JSON.stringify([
    groupPackages,
    honeymoonPackages,
    soloPackages,
    yatraPackages,
    groupReviews,
    honeymoonReviews,
    soloReviews,
    yatraReviews,
  ]);

  expect(listObsceneWords(text)).toEqual([]);
});
