import { z } from 'zod';

/**
 * A GET route lists the resources that it reads, and any other route those that
 * it changes. The generated client refetches its queries by these tags.
 */
export const resourceTagSchema = z
  .enum([
    'Advisories',
    'Bookings',
    'Chat',
    'Checklists',
    'Destinations',
    'Drivers',
    'Enquiries',
    'Hotels',
    'Me',
    'Operator',
    'Packages',
    'Reels',
    'Reservations',
    'Reviews',
    'Rewards',
    'Staff',
    'Vouchers',
    'Waitlist',
    'Weather',
    'Wishlist',
  ])
  .meta({ id: 'ResourceTag' });

export type ResourceTag = z.output<typeof resourceTagSchema>;
