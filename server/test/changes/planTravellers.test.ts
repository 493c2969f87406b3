import { expect, test } from 'vitest';
import { planTravellers } from '../../src/modules/changes/planTravellers.ts';

const ADULT = { age: null, hasBed: true, isChild: false };
const STORED = [
  { id: 'aarav', name: 'Aarav', ...ADULT },
  { id: 'meera', name: 'Meera', ...ADULT },
  { id: 'tara', name: 'Tara', age: 9, hasBed: false, isChild: true },
];

test.each([
  [
    'a removal keeps the ids of the others',
    { travellerNames: ['Meera', 'Tara'] },
    ['meera', 'tara'],
  ],
  [
    'a corrected name keeps its id',
    { travellerNames: ['Aarav', 'Mira', 'Tara'] },
    ['aarav', 'meera', 'tara'],
  ],
  [
    'a new adult goes before the children',
    { travellerNames: ['Aarav', 'Meera', 'Tara', 'Dadi'] },
    ['aarav', 'meera', undefined, 'tara'],
  ],
  [
    'travellerIds tell a replacement from a correction',
    {
      travellerNames: ['Aarav', 'Dadi', 'Tara'],
      travellerIds: ['aarav', null, 'tara'],
    },
    ['aarav', undefined, 'tara'],
  ],
])('%s', (_title, change, expectedIds) => {
  expect(planTravellers(STORED, change).map(({ id }) => id)).toEqual(
    expectedIds,
  );
});

test('an empty list of children makes a child an adult', () => {
  expect(planTravellers(STORED, { children: [] })[2]).toEqual({
    id: 'tara',
    name: 'Tara',
    ...ADULT,
  });
});

test.each([[['aarav', 'aarav']], [['aarav', 'stranger']], [['aarav']]])(
  'travellerIds %o are rejected for two names',
  (travellerIds) => {
    expect(() =>
      planTravellers(STORED, {
        travellerNames: ['Aarav', 'Meera'],
        travellerIds,
      }),
    ).toThrow('These are not the travellers of this booking.');
  },
);
