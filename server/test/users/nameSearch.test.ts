import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import {
  createTestStaffBooking,
  setUpStaffDeparture,
} from '../support/staffBuilders.ts';
import { startTestServer } from '../support/testServer.ts';

const NAMES_AND_SEARCHES = [
  ['Zoë Müller', 'muller'],
  ['Zoe Muller', 'MU\u0308LLER zoë'],
  ['Łukasz Strauß', 'lukasz strauss'],
  ['Nguyễn Đức', 'nguyen duc'],
  ['Joel DʼSouza', "d'souza"],
  ['\u095Eारूक अहमद', 'फारूक'],
  ['फारूक अहमद', 'फ\u093Cारूक'],
  ['आनन्द कौल', 'आनंद'],
  ['مُحَمَّد علی', 'محمد علي'],
  ['김민준', '김민준'],
];

test.each(NAMES_AND_SEARCHES)(
  'staff find the booking of %s as %s',
  async (name, search) => {
    const { staff, departure } = await setUpStaffDeparture();
    await createTestStaffBooking(staff, departure);
    const { id } = await createTestStaffBooking(staff, departure, {
      travellerNames: ['Rohan Iyer', name],
    });

    const { items } = await readBody(
      staff.get('/staff/bookings').query({ search }),
    );

    expect(items).toMatchObject([{ id }]);
  },
);

test.each(NAMES_AND_SEARCHES)(
  'staff find the account of %s as %s',
  async (name, search) => {
    const server = await startTestServer();
    const staff = await server.signInStaff();
    const traveller = await server.signIn();
    await readBody(traveller.patch('/me', { name }));

    const { items } = await readBody(
      staff.get('/staff/travellers').query({ search }),
    );

    expect(items).toMatchObject([{ id: traveller.user.id }]);
  },
);
