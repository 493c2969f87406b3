import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import { UNKNOWN_ID } from '../support/builders.ts';
import {
  fetchFieldValues,
  setUpStaff,
  uploadTestImage,
} from '../support/catalogueBuilders.ts';
import { startTestServer } from '../support/testServer.ts';

const GULMARG_PATH = '/staff/destinations/gulmarg';

async function setUpDestinationImage() {
  const { server, staff } = await setUpStaff();
  const picture = await uploadTestImage(staff);
  await readBody(staff.patch(GULMARG_PATH, { imageId: picture.id }));
  return { server, staff, picture };
}

test('a new operator has the eight destinations', async () => {
  const server = await startTestServer();

  expect(await fetchFieldValues(server.guest, '/destinations', 'name')).toEqual(
    [
      'Srinagar',
      'Dal Lake',
      'Gulmarg',
      'Pahalgam',
      'Sonmarg',
      'Doodhpathri',
      'Gurez Valley',
      'Amarnath Cave',
    ],
  );
});

test('changing the highlights keeps the image', async () => {
  const { server, staff, picture } = await setUpDestinationImage();

  await readBody(
    staff.patch(GULMARG_PATH, { highlights: [' Skiing ', 'Golf', 'Skiing'] }),
  );

  const { items } = await readBody(server.guest.get('/destinations'));
  expect(items[2]).toMatchObject({ highlights: ['Skiing', 'Golf'], picture });
});

test('a null imageId removes the image', async () => {
  const { staff } = await setUpDestinationImage();

  const destination = await readBody(
    staff.patch(GULMARG_PATH, { imageId: null }),
  );

  expect(destination.picture).toBeNull();
});

test.each([
  [{ highlights: [] }, { highlights: 'Add at least one highlight.' }],
  [
    { imageId: UNKNOWN_ID },
    { imageId: "We couldn't find that photo. Upload it again." },
  ],
])('%j is rejected at its field', async (changes, expectedErrors) => {
  const { staff } = await setUpStaff();

  const response = await staff.patch(GULMARG_PATH, changes);

  expect(response.body.fieldErrors).toEqual(expectedErrors);
});

test('an unknown destination is not found', async () => {
  const { staff } = await setUpStaff();

  const response = await staff.patch('/staff/destinations/goa', {
    highlights: ['Beach'],
  });

  expect(response.status).toBe(404);
});
