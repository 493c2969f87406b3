import { randomUUID } from 'node:crypto';
import { minutesInDay } from 'date-fns/constants';
import { listUserBookings } from '../../src/modules/bookings/reading/readBookings.ts';
import { markChatRead } from '../../src/modules/chat/markChat.ts';
import type { Participant } from '../../src/modules/chat/schemas.ts';
import { sendChatMessage } from '../../src/modules/chat/sendChatMessage.ts';
import type { DevContext } from '../devContext.ts';
import { backdateContext } from './backdateContext.ts';
import {
  DEMO_TRAVELLER_NAME,
  signInDemoStaff,
  signInDemoUser,
} from './demoUsers.ts';
import type { DemoCatalogue } from './seedCatalogue.ts';

interface DemoChat {
  travellerName: string;
  /** The first message attaches the traveller's booking of this package. */
  packageTitle?: string;
  messages: [minutesAgo: number, role: Participant['role'], text: string][];
}

const DEMO_CHATS: DemoChat[] = [
  {
    travellerName: 'Vikram Rao',
    packageTitle: 'Dal Lake Romance',
    messages: [
      [
        1400,
        'traveller',
        "It's our anniversary on day 1. Could you arrange a cake?",
      ],
      [
        1388,
        'staff',
        'Congratulations! A walnut cake will be on the houseboat.',
      ],
    ],
  },
  {
    travellerName: 'Rohan Iyer',
    packageTitle: 'Lidder Valley Family Trip',
    messages: [
      [300, 'staff', 'Hello Rohan, your balance is now due. Can we help?'],
      [
        95,
        'traveller',
        'Sorry, I was travelling. Can I pay it by EMI tonight?',
      ],
    ],
  },
  {
    travellerName: 'Harpreet Kaur',
    packageTitle: 'Lidder Valley Family Trip',
    messages: [
      [42, 'traveller', "My father can't manage stairs."],
      [41, 'traveller', 'Could we have a ground-floor room in Pahalgam?'],
    ],
  },
  {
    travellerName: 'Aisha Siddiqui',
    messages: [
      [24, 'traveller', 'Is the Gurez trip fine for a woman travelling alone?'],
    ],
  },
  {
    travellerName: DEMO_TRAVELLER_NAME,
    packageTitle: 'Dal Lake Romance',
    messages: [
      [
        13,
        'traveller',
        'Our flight lands at 10 am. Will someone meet us at the airport?',
      ],
      [
        12,
        'staff',
        'Yes! Your driver will wait at arrivals with your name on a board. His number will be on your trip pass.',
      ],
      [11, 'traveller', 'Lovely. Will our prepaid SIMs work there?'],
      [
        10,
        'staff',
        "Prepaid SIMs from other states usually don't. Bring a postpaid one, or we'll help you get a local SIM on day 1.",
      ],
      [10, 'traveller', 'Thank you!'],
    ],
  },
];

async function seedChat(
  context: DevContext,
  catalogue: DemoCatalogue,
  { travellerName, packageTitle, messages }: DemoChat,
): Promise<void> {
  const sessionByRole = {
    traveller: await signInDemoUser(context, travellerName),
    staff: await signInDemoStaff(context),
  };
  const { userId } = sessionByRole.traveller;
  const packageId = packageTitle && catalogue.getPackageId(packageTitle);
  const bookings = await listUserBookings(context, userId);
  const booking = bookings.items.find((item) => item.packageId === packageId);

  for (const [index, [minutesAgo, role, text]] of messages.entries()) {
    const messageContext = backdateContext(context, minutesAgo / minutesInDay);
    const { message } = await sendChatMessage(
      messageContext,
      sessionByRole[role],
      {
        requestId: randomUUID(),
        userId,
        text,
        bookingId: index === 0 ? booking?.id : undefined,
      },
    );
    await markChatRead(
      messageContext,
      sessionByRole[role],
      { userId, role },
      message.sequenceNumber,
    );
  }
}

/** Runs after seedBookings, whose bookings the chats attach. */
export async function seedChats(
  context: DevContext,
  catalogue: DemoCatalogue,
): Promise<void> {
  for (const chat of DEMO_CHATS) await seedChat(context, catalogue, chat);
}
