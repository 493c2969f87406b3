import type { Page } from '@playwright/test';
import { findButton, findText, openTab, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { captureStaffStates } from './captureStaffStates';

test.use({ demoData: true });

async function openSection(page: Page, section: string) {
  await openTab(page, 'Catalogue');
  await openTab(page, section);
}

async function openPackage(page: Page) {
  await openTab(page, 'Catalogue');
  await pressButton(page, /^Chinar Company Retreat.*\sdays · /);
}

async function openDepartures(page: Page) {
  await openPackage(page);
  await pressButton(page, /^Departures/);
}

test('the states of a package and its departures', ({ page, server }) =>
  captureStaffStates(page, server, [
    {
      name: 'packages',
      requestPath: /^\/staff\/packages/,
      openScreen: () => openTab(page, 'Catalogue'),
      loadedText: 'Grand Kashmir Circuit',
    },
    {
      name: 'package',
      requestPath: /^\/staff\/packages\//,
      openScreen: () => openPackage(page),
      loadedText: 'Flash deal',
    },
    {
      name: 'departures',
      requestPath: /\/departures\?/,
      openScreen: () => openDepartures(page),
      loadedText: /^\d+ of \d+ seats/,
    },
    {
      name: 'departure',
      requestPath: /^\/staff\/departures\//,
      async openScreen() {
        await openDepartures(page);
        await findButton(page, /^Edit /)
          .first()
          .click();
      },
      loadedText: 'Seats',
    },
  ]));

test('the states of deals, reels and destinations', ({ page, server }) =>
  captureStaffStates(page, server, [
    {
      name: 'deals',
      requestPath: /^\/staff\/deals/,
      openScreen: () => openSection(page, 'Deals'),
      loadedText: / left$/,
    },
    {
      name: 'deal',
      requestPath: /^\/staff\/deals\//,
      async openScreen() {
        await openSection(page, 'Deals');
        await findButton(page, / left$/)
          .first()
          .click();
      },
      loadedText: 'Starts',
    },
    {
      name: 'package-sheet',
      requestPath: /^\/staff\/packages/,
      async openScreen() {
        await openSection(page, 'Deals');
        await pressButton(page, 'New deal');
        await pressButton(page, /^Package:/);
      },
      loadedText: 'Grand Kashmir Circuit',
    },
    {
      name: 'reels',
      requestPath: /^\/staff\/reels/,
      openScreen: () => openSection(page, 'Reels'),
      loadedText: /^Added /,
    },
    {
      name: 'reel',
      requestPath: /reels\//,
      async openScreen() {
        await openSection(page, 'Reels');
        await findText(page, /^Added /)
          .first()
          .click();
      },
      loadedText: 'Replace video',
    },
    {
      name: 'destinations',
      requestPath: /^\/destinations/,
      openScreen: () => openSection(page, 'Destinations'),
      loadedText: 'Gulmarg',
    },
  ]));
