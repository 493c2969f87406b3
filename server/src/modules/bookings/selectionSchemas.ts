import { z } from 'zod';
import { createJsonListSchema } from '../../http/inputSchemas.ts';
import { MAX_ADD_ON_COUNT } from '../../shared/rateCardRules.ts';
import { MAX_GROUP_TRAVELLERS } from '../../shared/bookingRules.ts';
import { MIN_ADULT_AGE } from '../../shared/selection.ts';
import { toMessageKey } from '../../i18n/i18n.ts';

const CHILD_AGE_MESSAGE = toMessageKey('bookings.childAge', {
  maxAge: MIN_ADULT_AGE - 1,
  adultAge: MIN_ADULT_AGE,
});
const ROOM_COUNT_MESSAGE = toMessageKey('bookings.roomCount');

const childSchema = z
  .object({
    age: z
      .int(CHILD_AGE_MESSAGE)
      .min(0, CHILD_AGE_MESSAGE)
      .max(MIN_ADULT_AGE - 1, CHILD_AGE_MESSAGE),
    hasBed: z
      .boolean()
      .meta({ description: 'A child under `freeUnderAge` has none.' }),
  })
  .meta({ id: 'Child' });

const addOnChoiceSchema = z
  .object({
    addOnId: z.uuid(toMessageKey('bookings.addOnId')),
    quantity: z.int().min(1).max(MAX_GROUP_TRAVELLERS).meta({
      description:
        'The number of people, or 1 for an add-on that is priced per party.',
    }),
  })
  .meta({ id: 'AddOnChoice' });

const tierIdSchema = z.uuid(toMessageKey('bookings.tierId'));
const roomCountSchema = z
  .int(ROOM_COUNT_MESSAGE)
  .min(1, ROOM_COUNT_MESSAGE)
  .max(MAX_GROUP_TRAVELLERS);
const childListSchema = z.array(childSchema).max(MAX_GROUP_TRAVELLERS);
const addOnListSchema = z.array(addOnChoiceSchema).max(MAX_ADD_ON_COUNT);

/** For a request body. findSelectionErrors checks these fields against a rate card. */
export const selectionFieldsSchema = z
  .object({
    tierId: tierIdSchema.meta({ description: 'By default, the first tier.' }),
    roomCount: roomCountSchema.meta({
      description: 'By default, one for every two beds, rounded down.',
    }),
    children: childListSchema.meta({
      description: 'They count in `travellers`, and their names come last.',
    }),
    addOns: addOnListSchema,
  })
  .partial();

/** The same fields in a query string. */
export const selectionQuerySchema = z
  .object({
    tierId: tierIdSchema,
    roomCount: z.coerce.number(ROOM_COUNT_MESSAGE).pipe(roomCountSchema),
    children: createJsonListSchema(childListSchema),
    addOns: createJsonListSchema(addOnListSchema),
  })
  .partial();

/** The tier, rooms, children and add-ons for which a quote or booking is priced. */
export const selectionSchema = z.object({
  tierId: z.string(),
  tierName: z
    .string()
    .nullable()
    .meta({ description: 'Null when the package had one tier.' }),
  roomCount: z.int(),
  children: z.array(childSchema),
  addOns: z.array(addOnChoiceSchema),
});
