import { expect, test } from 'vitest';
import { listRespellings } from '../../src/modules/catalogue/packages/respellings.ts';

test.for([
  ['Medcal certificate', 'Medical certificate'],
  ['Aadhar card', 'Aadhaar card'],
  ['photo id', 'Photo ID.'],
  ['Rain cot', 'Raincoat'],
  ['Warm cloths and wollen sokcs', 'Warm clothes and woollen socks'],
  ['2 pasport photos', '2 passport photos'],
  ['यात्रा परमीट', 'यात्रा परमिट'],
])('%s is respelled as %s', ([oldText, newText]) => {
  expect(listRespellings([oldText], [newText])).toEqual([{ oldText, newText }]);
});

test.for([
  ['Photo ID', 'Medical certificate'],
  ['PAN card', 'SIM card'],
  ['Prepaid SIM', 'Postpaid SIM'],
  ['2 passport photos', '4 passport photos'],
  ['Permit', 'Permit from the army'],
])('%s is replaced by %s', ([oldText, newText]) => {
  expect(listRespellings([oldText], [newText])).toEqual([]);
});

test('an item is respelled while the list is reordered', () => {
  expect(
    listRespellings(['Permitt', 'Boots'], ['Boots', 'Hat', 'Permit']),
  ).toEqual([{ oldText: 'Permitt', newText: 'Permit' }]);
});
