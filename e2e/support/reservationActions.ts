import { getDateInDays } from './scenario';

const STAYS = [
  { name: 'Chinar Court', location: 'Srinagar', nightCount: 2 },
  { name: 'Lidder Lodge', location: 'Pahalgam', nightCount: 2 },
  { name: 'Nigeen Lotus', location: 'Dal Lake', nightCount: 1 },
];

export function createDriver(scenario, name = 'Imran Lone') {
  return scenario.staff.post('/staff/drivers', {
    name,
    phone: '98765 43225',
    vehicle: 'White Ertiga',
  });
}

/** A paid booking of 6 days, sold with three hotels. */
export async function createSoldTrip(scenario, departureOverrides = {}) {
  const stays = [];
  for (const { nightCount, ...fields } of STAYS) {
    const hotel = await scenario.staff.post('/staff/hotels', {
      ...fields,
      phone: '0194 245 0000',
    });
    stays.push({ hotelId: hotel.id, nightCount });
  }
  const { id: packageId } = await scenario.createPackage({
    days: 6,
    pricePerPersonPaise: undefined,
    tiers: [{ name: 'Deluxe', pricePerPersonPaise: 13_500_00, stays }],
  });
  return scenario.createPaidBooking({
    packageId,
    startDate: getDateInDays(40),
    ...departureOverrides,
  });
}
