import { expect, test } from 'vitest';
import {
  fetchFieldValues,
  fetchPackage,
  setUpStaff,
  uploadTestImage,
} from '../support/catalogueBuilders.ts';
import { createTestHotel, setUpStay } from '../support/rateCards.ts';
import { readBody } from '../support/serverClient.ts';

test('a hotel is saved with its image, location and phone', async () => {
  const { staff } = await setUpStaff();
  const image = await uploadTestImage(staff);

  const hotel = await createTestHotel(staff, { imageId: image.id });

  expect(hotel).toMatchObject({
    name: 'Chinar Court',
    location: 'Srinagar',
    phone: '+911942450000',
    image: { cardUrl: image.cardUrl },
  });
});

test('hotels are listed by location, then by name', async () => {
  const { staff } = await setUpStaff();
  await createTestHotel(staff);
  await createTestHotel(staff, { name: 'Pine Hollow', location: 'Pahalgam' });
  await createTestHotel(staff, { name: 'Lidder Lodge', location: 'Pahalgam' });

  expect(await fetchFieldValues(staff, '/staff/hotels', 'name')).toEqual([
    'Lidder Lodge',
    'Pine Hollow',
    'Chinar Court',
  ]);
});

test('a hotel cannot be saved twice', async () => {
  const { staff } = await setUpStaff();
  await createTestHotel(staff);

  const { body } = await staff.post('/staff/hotels', {
    name: 'chinar court',
    location: 'SRINAGAR',
  });

  expect(body.fieldErrors).toEqual({ name: 'This hotel is already saved.' });
});

test('an edit shows in every package that uses the hotel', async () => {
  const { server, staff, travelPackage, hotel } = await setUpStay();

  await readBody(
    staff.patch(`/staff/hotels/${hotel.id}`, { name: 'Chinar Palace' }),
  );

  expect(
    (await fetchPackage(server, travelPackage)).tiers[0].stays,
  ).toMatchObject([{ name: 'Chinar Palace' }]);
});

test("a colleague's change is an edit conflict", async () => {
  const { staff } = await setUpStaff();
  const path = `/staff/hotels/${(await createTestHotel(staff)).id}`;
  await readBody(staff.patch(path, { phone: '' }));

  const { body } = await staff.patch(path, {
    phone: '98765 43210',
    expected: { phone: '+911942450000' },
  });

  expect(body).toMatchObject({
    code: 'edit_conflict',
    currentValues: { phone: null },
  });
});

test('a hotel that a package uses cannot be deleted', async () => {
  const { staff, hotel } = await setUpStay();

  const { body } = await staff.delete(`/staff/hotels/${hotel.id}`);

  expect(body.message).toBe(
    'Winter in Kashmir uses this hotel. Choose another hotel there first.',
  );
});

test('a hotel that an upcoming booking stays at cannot be deleted', async () => {
  const { staff, hotel, setStays, postBooking } = await setUpStay();
  const booking = await readBody(postBooking());
  await readBody(setStays([]));

  const { body } = await staff.delete(`/staff/hotels/${hotel.id}`);

  expect(body.message).toBe(
    `Booking ${booking.code} stays at this hotel, so it can't be deleted yet.`,
  );
});

test('an unused hotel can be deleted', async () => {
  const { staff, hotel, setStays } = await setUpStay();
  await readBody(setStays([]));

  await staff.delete(`/staff/hotels/${hotel.id}`).expect(204);

  expect(await fetchFieldValues(staff, '/staff/hotels', 'name')).toEqual([]);
});
