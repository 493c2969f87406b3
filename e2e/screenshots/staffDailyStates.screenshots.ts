import type { Page } from '@playwright/test';
import { findText, openTab, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { openStaffBooking } from '../support/staffBookingActions';
import { captureStaffStates } from './captureStaffStates';

test.use({ demoData: true });

function openManifest(page: Page) {
  return pressButton(page, /^Lidder Valley/);
}

async function openOverdueBooking(page: Page) {
  await pressButton(page, /^Overdue balances/);
  await openStaffBooking(page, /^Rohan Iyer/);
}

async function openDateStep(page: Page) {
  await pressButton(page, 'New booking');
  await pressButton(page, /^Chinar Company Retreat.*\sa person/);
}

async function openPriceStep(page: Page) {
  await openDateStep(page);
  await findText(page, /seats left$/)
    .first()
    .click();
}

test('the states of Today, a departure and the inbox', ({ page, server }) =>
  captureStaffStates(page, server, [
    {
      name: 'today',
      requestPath: /^\/staff\/today/,
      openScreen: () => openTab(page, 'Today'),
      loadedText: 'Needs you',
    },
    {
      name: 'schedule',
      requestPath: /^\/staff\/schedule/,
      openScreen: () => pressButton(page, 'See all: Starting soon'),
      loadedText: 'Sacred Srinagar',
    },
    {
      name: 'manifest',
      requestPath: /\/(manifest|readiness)$/,
      openScreen: () => openManifest(page),
      loadedText: 'Still due',
    },
    {
      name: 'departure-pass',
      requestPath: /\/voucher$/,
      async openScreen() {
        await openManifest(page);
        await pressButton(page, /^Edit the trip pass/);
      },
      loadedText: 'Pickup',
    },
    {
      name: 'inbox',
      requestPath: /^\/staff\/chats(\?|$)/,
      openScreen: () => openTab(page, 'Inbox'),
      loadedText: 'Needs a reply',
    },
    {
      name: 'chat',
      requestPath: /^\/staff\/chats\//,
      async openScreen() {
        await openTab(page, 'Inbox');
        await findText(page, 'Harpreet Kaur').click();
      },
      loadedText: 'Mark as answered',
    },
  ]));

test('the states of bookings and refunds', ({ page, server }) =>
  captureStaffStates(page, server, [
    {
      name: 'queue',
      requestPath: /^\/staff\/booking/,
      openScreen: () => openTab(page, 'Bookings'),
      loadedText: /^Farhan Sheikh/,
    },
    {
      name: 'booking',
      requestPath: /^\/bookings\/[^/]+$/,
      openScreen: () => openOverdueBooking(page),
      loadedText: 'Open the manifest',
    },
    {
      name: 'booking-pass',
      requestPath: /\/voucher-override$/,
      async openScreen() {
        await openOverdueBooking(page);
        await pressButton(page, /^Edit for this booking/);
      },
      loadedText: 'Pickup',
    },
    {
      name: 'refunds',
      requestPath: /^\/staff\/refunds/,
      openScreen: () => pressButton(page, /^Refunds to approve/),
      loadedText: 'Change amount',
    },
  ]));

test('the states of a phone booking', ({ page, server }) =>
  captureStaffStates(page, server, [
    {
      name: 'package-step',
      requestPath: /^\/staff\/packages/,
      openScreen: () => pressButton(page, 'New booking'),
      loadedText: 'Grand Kashmir Circuit',
    },
    {
      name: 'date-step',
      requestPath: /^\/staff\/schedule/,
      openScreen: () => openDateStep(page),
      loadedText: /^Until /,
    },
    {
      name: 'price-step',
      requestPath: /^\/staff\/quotes/,
      openScreen: () => openPriceStep(page),
      loadedText: /^Total/,
    },
  ]));
