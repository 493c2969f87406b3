import { getUser } from '../../src/modules/users/queries.ts';
import type { DevContext } from '../devContext.ts';
import { DEMO_TRAVELLER_NAME, signInDemoUser } from './demoUsers.ts';
import { seedBooking, type DemoBooking } from './seedBooking.ts';
import type { DemoCatalogue } from './seedCatalogue.ts';

const REFERRED_FRIEND_NAME = 'Rohan Iyer';

const DEMO_BOOKINGS: DemoBooking[] = [
  {
    packageTitle: 'Sacred Srinagar',
    travellerNames: [DEMO_TRAVELLER_NAME, 'Sunita Sharma'],
    leadPhone: '+919876543210',
    startsInDays: -45,
    history: [
      [80, 'upi'],
      [79, 'confirmed'],
      [53, 'card'],
      [45, 'on_trip'],
      [43, 'completed'],
    ],
  },
  {
    packageTitle: 'Lidder Valley Family Trip',
    travellerNames: [
      REFERRED_FRIEND_NAME,
      'Lakshmi Iyer',
      'Anika Iyer',
      'Dev Iyer',
    ],
    leadPhone: '+919876543211',
    startsInDays: 5,
    history: [
      [24, 'upi'],
      [23, 'confirmed'],
    ],
  },
  {
    packageTitle: 'Gulmarg Backpacker Week',
    travellerNames: ['Sana Qureshi'],
    leadPhone: '+919876543212',
    startsInDays: 0,
    history: [
      [6, 'upi'],
      [5.9, 'confirmed'],
    ],
  },
  {
    packageTitle: 'Classic Kashmir for Two',
    travellerNames: ['Kabir Malhotra', 'Ishita Malhotra'],
    leadPhone: '+919876543213',
    startsInDays: -2,
    history: [
      [5, 'card'],
      [4.9, 'confirmed'],
      [2, 'on_trip'],
    ],
  },
  {
    packageTitle: 'Lidder Valley Family Trip',
    travellerNames: ['Harpreet Kaur', 'Manjit Singh', 'Simran Kaur'],
    leadPhone: '+919876543214',
    startsInDays: 5,
    history: [
      [18, 'card'],
      [4, 'upi'],
    ],
  },
  {
    packageTitle: 'Meadows with Friends',
    travellerNames: ['Neha Kulkarni', 'Tara Joshi', 'Zoya Khan'],
    leadPhone: '+919876543215',
    startsInDays: 44,
    history: [
      [3, 'upi'],
      [0.2, 'cancelled'],
    ],
  },
  {
    packageTitle: 'Dal Lake Romance',
    travellerNames: [DEMO_TRAVELLER_NAME, 'Meera Sharma'],
    leadPhone: '+919876543210',
    startsInDays: 39,
    history: [[2, 'upi']],
  },
  {
    packageTitle: 'Dal Lake Romance',
    travellerNames: ['Vikram Rao', 'Divya Rao'],
    leadPhone: '+919876543216',
    startsInDays: 9,
    history: [
      [12, 'upi'],
      [11, 'confirmed'],
      [1, 'card'],
    ],
  },
  {
    packageTitle: 'Chinar Company Retreat',
    travellerNames: [
      'Farhan Sheikh',
      'Priya Nair',
      'Arjun Menon',
      'Ritu Das',
      'Joel Thomas',
    ],
    leadPhone: '+919876543217',
    startsInDays: 26,
    history: [[0.01, 'card']],
  },
];

export async function seedBookings(
  context: DevContext,
  catalogue: DemoCatalogue,
): Promise<void> {
  const { userId } = await signInDemoUser(context, DEMO_TRAVELLER_NAME);
  const { referralCode } = await getUser(context.pool, userId);
  await signInDemoUser(context, REFERRED_FRIEND_NAME, referralCode);

  for (const demoBooking of DEMO_BOOKINGS) {
    await seedBooking(context, catalogue, demoBooking);
  }
}
