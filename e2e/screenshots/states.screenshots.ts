import { openTab, openTracker, pressButton, signIn } from '../support/actions';
import { test } from '../support/fixtures';
import { captureLargeText } from './capture';
import { captureStates } from './captureStates';

test.use({ demoData: true });

test('the states of the booking screens', async ({ page, server }) => {
  await signIn(page);
  await captureStates(page, server, {
    name: 'states/trips',
    requestPath: /^\/bookings(\?|$)/,
    openScreen: () => openTab(page, 'Trips'),
    loadedText: 'Upcoming',
  });
  await captureLargeText(page, 'states/trips');
  await captureStates(page, server, {
    name: 'states/cancel-sheet',
    requestPath: /\/cancellation-quote/,
    async openScreen() {
      await openTracker(page);
      await pressButton(page, 'Cancel booking');
    },
    loadedText: 'Paid so far',
  });
  await captureLargeText(page, 'states/cancel-sheet');
});
