import { getDateInDays } from './scenario';

const FIRST_NAMES = [
  'Rohit',
  'Asha',
  'Vikram',
  'Neha',
  'Kabir',
  'Priyadarshini',
];
const LAST_NAMES = ['Verma', 'Koul', 'Rao', 'Subramaniam', 'Das'];
const DRIVER_FIRST_NAMES = [
  'Imran',
  'Bilal',
  'Javid',
  'Tariq',
  'Farooq',
  'Irfan',
];
const DRIVER_LAST_NAMES = ['Lone', 'Dar', 'Wani', 'Mir', 'Bhat'];
const DAY_TITLES = [
  'Airport to Srinagar',
  'Day trip to Gulmarg',
  'Srinagar to Pahalgam',
  'Fly home',
];
const SECONDS_IN_DAY = 86_400;

function pickName(firstNames: string[], lastNames: string[], index: number) {
  return `${firstNames[index % firstNames.length]} ${lastNames[index % lastNames.length]}`;
}

/** Creates a 4-day package at ₹13,500 with one hotel, and returns a function that sells it. */
export async function setUpPartySales({ staff, createPackage }) {
  const hotel = await staff.post('/staff/hotels', {
    name: 'Chinar Court',
    location: 'Srinagar',
    phone: '0194 245 0000',
  });
  const travelPackage = await createPackage({
    pricePerPersonPaise: 13_500_00,
    itinerary: DAY_TITLES.map((title, index) => ({
      day: index + 1,
      title,
      text: title,
    })),
    availability: {
      startDate: getDateInDays(0),
      endDate: getDateInDays(30),
      noticeDays: 0,
      maxBookingsPerDay: 20,
    },
  });

  /** A confirmed party of two. A null `driverId` leaves it without a driver. */
  return async function sellParty(
    index: number,
    {
      startsInDays = 0,
      paidPaise = 5_400_00,
      stayStatus = 'confirmed',
      driverId = undefined,
    } = {},
  ) {
    const booking = await staff.post('/staff/bookings', {
      packageId: travelPackage.id,
      startDate: getDateInDays(startsInDays),
      travellers: 2,
      travellerNames: [
        pickName(FIRST_NAMES, LAST_NAMES, index),
        'Meera Sharma',
      ],
      leadPhone: `98765 431${String(index).padStart(2, '0')}`,
      holdExpiresAt: new Date(Date.now() + 60_000).toISOString(),
    });
    await staff.patch(`/staff/bookings/${booking.id}/terms`, {
      advancePaise: 5_400_00,
      balanceDueDate: booking.startDate,
    });
    await staff.post(`/staff/bookings/${booking.id}/payments`, {
      method: 'cash',
      amountPaise: paidPaise,
    });
    await staff.post(`/staff/bookings/${booking.id}/stage`, {
      status: 'confirmed',
    });
    const driver = await staff.post('/staff/drivers', {
      name: pickName(DRIVER_FIRST_NAMES, DRIVER_LAST_NAMES, index),
      phone: `98765 432${String(index).padStart(2, '0')}`,
      vehicle: 'Ertiga',
    });
    const items = [{ hotelId: hotel.id, status: stayStatus }];
    if (driverId !== null)
      items.push({ driverId: driverId ?? driver.id, status: 'confirmed' });
    const { reservations } = await staff.post('/staff/reservations', {
      bookingId: booking.id,
      items,
    });
    return { booking, driver, reservations };
  };
}

export async function enterCosts({ staff }, reservations) {
  for (const { id, kind } of reservations) {
    await staff.patch(`/staff/reservations/${id}/cost`, {
      costPaise: kind === 'stay' ? 10_700_00 : 12_000_00,
      paidPaise: kind === 'stay' ? 5_000_00 : 0,
    });
  }
}

/** Moves the server's clock three days on, to a day of 30 parties with a few of each flag. */
export async function createPeakDay(scenario) {
  const sellParty = await setUpPartySales(scenario);
  const parties = [];
  for (let index = 0; index < 30; index += 1) {
    const startsInDays = 3 - (index % 4);
    const driverIdByIndex = { 1: null, 4: null, 8: parties[5]?.driver.id };
    const party = await sellParty(index, {
      startsInDays,
      paidPaise: index % 3 === 0 ? 5_400_00 : 27_000_00,
      stayStatus: index % 7 === 4 ? 'requested' : 'confirmed',
      driverId: driverIdByIndex[index],
    });
    parties.push(party);
    if (index % 9 !== 2) await enterCosts(scenario, party.reservations);
    if (startsInDays < 3)
      await scenario.moveBooking(party.booking, ['on_trip']);
    else if (index < 24)
      await scenario.staff.put(`/bookings/${party.booking.id}/arrival`, {
        flight: `6E ${2134 + index}`,
        time: `${11 + index / 4}:05`,
      });
  }
  await scenario.advanceClock(3 * SECONDS_IN_DAY);
}
