import { expect, test } from 'vitest';
import { addAuthorName } from '../../src/modules/reviews/authorName.ts';
import { fetchReviews, setUpReview } from '../support/reviews.ts';

test.each([
  ['Aarav  Kumar sharma', 'Aarav S.'],
  ['Tenzin', 'Tenzin'],
  ['आरव कुमार', 'आरव कु.'],
  ['Dr. Asha Koul', 'Asha K.'],
  ['DR.ASHA KOUL', 'ASHA K.'],
  ['Lt. Col. Vikram Singh (Retd.)', 'Vikram S.'],
  ['Smt Asha Koul ji', 'Asha K.'],
  ['Asha Koul, Ph.D.', 'Asha K.'],
  ['Mohd. Aslam Dar', 'Aslam D.'],
  ['डॉ. आशा कौल', 'आशा कौ.'],
  ['Mrs. Koul', 'Mrs K.'],
  ['Koul, Asha', 'Asha K.'],
  ['A.K.Raina', 'A. R.'],
  ['a k raina', 'A. R.'],
  ['asha_koul', 'asha K.'],
  ["Anne-Marie D'Souza", 'Anne-Marie D.'],
  ['🌸 Asha \u200EKoul 🌸', 'Asha K.'],
  ['Harshit Dikshit', 'Harshit D.'],
])('%s is public as %s', (authorFullName, expectedName) => {
  expect(addAuthorName({ authorFullName }).authorName).toBe(expectedName);
});

test.each([
  ['9419012345', 'Traveller'],
  ['Asha9419012345', 'Asha'],
  ['९४१९०१२३४५ Asha Koul', 'Asha K.'],
  ['Call-94190-12345', 'Call'],
  ['asha.koul@example.com', 'Traveller'],
  ['www.example.com Asha', 'Asha'],
])(
  'the contact details in %s are not public',
  (authorFullName, expectedName) => {
    expect(addAuthorName({ authorFullName }).authorName).toBe(expectedName);
  },
);

test.each(['Chutiya Driver', 'Madar Chod', 'a$$hole', 'Shit_Tours', '\u3164'])(
  'the name %j is replaced',
  (authorFullName) => {
    expect(addAuthorName({ authorFullName }).authorName).toBe('Traveller');
  },
);

test('a name that changes after the review is filtered too', async () => {
  const { server, traveller, review } = await setUpReview();
  await traveller.patch('/me', { name: 'Bastard 9419012345' }).expect(200);

  const reviews = await fetchReviews(server.guest, review);

  expect(reviews).toMatchObject([{ authorName: 'Traveller' }]);
});
