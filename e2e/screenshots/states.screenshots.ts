import { openProfileRow } from '../support/accountActions';
import {
  fillBookingForm,
  findText,
  openBookingForm,
  openTab,
  openTracker,
  pressButton,
  signIn,
} from '../support/actions';
import {
  openPackageReviews,
  openSupportChat,
} from '../support/communityActions';
import { test } from '../support/fixtures';
import { captureStates } from './captureStates';

test.use({ demoData: true });

test.beforeEach(({ page }) => signIn(page));

test('the discovery screens', async ({ page, server }) => {
  await captureStates(page, server, {
    name: 'states/home',
    requestPath: /^\/(packages|categories|destinations|reels|weather)/,
    openScreen: () => openTab(page, 'Home'),
    loadedText: 'Honeymoon',
  });
  await captureStates(page, server, {
    name: 'states/explore',
    requestPath: /^\/packages\??$/,
    openScreen: () => openTab(page, 'Explore'),
    loadedText: /^\d+ packages$/,
  });
  await captureStates(page, server, {
    name: 'states/budget',
    requestPath: /budgetPaise/,
    openScreen: () => openTab(page, 'Budget'),
    loadedText: /trips fit$/,
  });
  await captureStates(page, server, {
    name: 'states/package',
    requestPath: /^\/packages\/[^/]+$/,
    async openScreen() {
      await openTab(page, 'Explore');
      await findText(page, 'Dal Lake Romance').click();
    },
    loadedText: '3 nights',
  });
  await captureStates(page, server, {
    name: 'states/reviews',
    requestPath: /\/reviews/,
    openScreen: () => openPackageReviews(page),
    loadedText: /^Helpful/,
  });
  await captureStates(page, server, {
    name: 'states/map',
    requestPath: /^\/destinations/,
    async openScreen() {
      await openTab(page, 'Explore');
      await pressButton(page, 'Map');
    },
    loadedText: /^Tap a pin/,
  });
  await captureStates(page, server, {
    name: 'states/destination',
    requestPath: /destinationId/,
    async openScreen() {
      await openTab(page, 'Explore');
      await pressButton(page, 'Map');
      await pressButton(page, 'Gulmarg pin');
    },
    loadedText: 'Gulmarg Snow Escape',
  });
  await captureStates(page, server, {
    name: 'states/reels',
    requestPath: /^\/reels/,
    async openScreen() {
      await openTab(page, 'Explore');
      await pressButton(page, 'Reels');
    },
    loadedText: 'View',
  });
});

test('the booking screens', async ({ page, server, scenario }) => {
  const traveller = await scenario.signIn();
  const { items: bookings } = await traveller.get('/bookings');
  const booking = bookings.find(({ status }) => status === 'advance_paid');
  const openFromTracker = (buttonName: string | RegExp) => async () => {
    await openTracker(page);
    await pressButton(page, buttonName);
  };

  await captureStates(page, server, {
    name: 'states/price-calendar',
    requestPath: /^\/packages\/[^/]+\/calendar/,
    async openScreen() {
      const { items } = await scenario.guest.get(
        '/packages?search=heated+rooms',
      );
      await page.goto(`/packages/${items[0].id}`);
      await pressButton(page, 'Book');
    },
    loadedText: /^Totals for your party/,
  });
  await captureStates(page, server, {
    name: 'states/review-step',
    requestPath: /^\/quotes/,
    async openScreen() {
      await openBookingForm(page);
      await fillBookingForm(page);
    },
    loadedText: 'Pay with',
  });
  await captureStates(page, server, {
    name: 'states/trips',
    requestPath: /^\/bookings\??$/,
    openScreen: () => openTab(page, 'Trips'),
    loadedText: 'Upcoming',
  });
  await captureStates(page, server, {
    name: 'states/tracker',
    // The list too, because the tracker would show its copy of the booking.
    requestPath: /^\/bookings/,
    openScreen: () => page.goto(`/bookings/${booking.id}`),
    loadedText: 'Seats held',
  });
  await captureStates(page, server, {
    name: 'states/payment-options',
    requestPath: /\/payment-options/,
    openScreen: openFromTracker('Pay balance'),
    loadedText: 'Pay now',
  });
  await captureStates(page, server, {
    name: 'states/pass',
    requestPath: /^\/vouchers/,
    openScreen: openFromTracker(/^Trip pass/),
    loadedText: 'Saved on this phone',
  });
  await captureStates(page, server, {
    name: 'states/cancel-sheet',
    requestPath: /\/cancellation-quote/,
    openScreen: openFromTracker('Cancel booking'),
    loadedText: 'Paid so far',
  });

  await scenario.staff.post('/staff/advisories', {
    destinationId: 'dal-lake',
    startDate: booking.startDate,
    endDate: booking.startDate,
    text: 'High water has stopped all houseboat stays.',
    isClosure: true,
  });
  await captureStates(page, server, {
    name: 'states/reschedule-sheet',
    requestPath: /\/reschedule-options/,
    openScreen: openFromTracker('Choose another date'),
    loadedText: /price stays the same/,
  });

  const { id: packageId } = await scenario.createPackage({
    title: 'Lolab Walk',
  });
  const hold = await scenario.createBooking(
    traveller,
    await scenario.createDeparture({ packageId }),
  );
  await captureStates(page, server, {
    name: 'states/split',
    requestPath: /\/split-shares/,
    async openScreen() {
      await page.goto(`/bookings/${hold.id}`);
      await pressButton(page, 'Pay advance');
      await page.getByRole('radio', { name: 'Split with friends' }).click();
      await pressButton(page, /^Split ₹/);
    },
    loadedText: 'People paying',
  });
});

test('the account screens', async ({ page, server }) => {
  await openTab(page, 'Explore');
  await pressButton(page, 'Save Dal Lake Romance to wishlist');
  await captureStates(page, server, {
    name: 'states/wishlist',
    requestPath: /^\/me\/wishlist/,
    openScreen: () => pressButton(page, 'Wishlist'),
    loadedText: 'Dal Lake Romance',
  });
  await captureStates(page, server, {
    name: 'states/chat',
    requestPath: /^\/chat\/messages/,
    openScreen: () => openSupportChat(page),
    loadedText: 'Thank you!',
  });
  await captureStates(page, server, {
    name: 'states/rewards',
    requestPath: /^\/me\/(rewards|wallet-entries)/,
    openScreen: () => openProfileRow(page, 'Rewards'),
    loadedText: 'Referral reward',
  });
  await captureStates(page, server, {
    name: 'states/calendar-sheet',
    requestPath: /^\/me\/check-ins/,
    async openScreen() {
      await openProfileRow(page, 'Rewards');
      await pressButton(page, 'Calendar');
    },
    loadedText: /^\d+ check-ins?$/,
  });
  await captureStates(page, server, {
    name: 'states/hidden-authors',
    requestPath: /^\/me\/hidden-authors/,
    openScreen: () => openProfileRow(page, 'Hidden'),
    loadedText: 'Nobody is hidden',
  });
  await captureStates(page, server, {
    name: 'states/deletion',
    requestPath: /^\/me\/deletion/,
    openScreen: () => openProfileRow(page, 'Delete account'),
    loadedText: 'You have an open balance',
  });
});
