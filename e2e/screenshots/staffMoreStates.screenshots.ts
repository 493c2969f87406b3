import type { Page } from '@playwright/test';
import { submitWebDeletionRequest } from '../support/accountActions';
import { openTab, pressButton } from '../support/actions';
import {
  createGurezTrips,
  fillGurezClosure,
  GUREZ_CLOSURE,
  openAdvisories,
} from '../support/closures';
import { test } from '../support/fixtures';
import { captureStaffStates } from './captureStaffStates';

test.use({ demoData: true });

async function openMoreRow(page: Page, title: string) {
  await openTab(page, 'More');
  await pressButton(page, new RegExp(`^${title}`));
}

async function openClosure(page: Page) {
  await openAdvisories(page);
  await pressButton(page, /^Gurez Valley/);
}

test('the states of the screens under More', async ({
  page,
  server,
  scenario,
}) => {
  const traveller = await scenario.signIn('bilal.dar@example.com');
  await traveller.patch('/me', { phone: '98765 43210' });
  await submitWebDeletionRequest(server, traveller.user.email);
  await captureStaffStates(page, server, [
    {
      name: 'moderation',
      requestPath: /^\/staff\/reviews/,
      openScreen: () => openMoreRow(page, 'Moderation'),
      loadedText: /^\d+ reports?$/,
    },
    {
      name: 'deletion-requests',
      requestPath: /^\/staff\/deletion-requests/,
      openScreen: () => openMoreRow(page, 'Deletion requests'),
      loadedText: 'Bilal Dar',
    },
    {
      name: 'operator',
      requestPath: /^\/operator/,
      openScreen: () => openMoreRow(page, 'Operator details'),
      loadedText: 'Business name',
    },
    {
      name: 'refund-policy',
      requestPath: /^\/operator/,
      openScreen: () => openMoreRow(page, 'Refund policy'),
      loadedText: /^The fee is the share/,
    },
    {
      name: 'members',
      requestPath: /^\/staff\/members/,
      openScreen: () => openMoreRow(page, 'Staff members'),
      loadedText: /\(you\)$/,
    },
  ]);
});

test('the states of a closure', async ({ page, server, scenario }) => {
  await createGurezTrips(scenario);
  await scenario.staff.post('/staff/advisories', GUREZ_CLOSURE);
  await captureStaffStates(page, server, [
    {
      name: 'advisories',
      requestPath: /^\/staff\/advisories/,
      openScreen: () => openAdvisories(page),
      loadedText: 'Gurez Valley',
    },
    {
      name: 'closure',
      requestPath: /^\/staff\/advisories\/[^/]+$/,
      openScreen: () => openClosure(page),
      loadedText: 'Sana Qureshi',
    },
    {
      name: 'closure-bookings',
      requestPath: /^\/staff\/advisories\/.+\/bookings/,
      openScreen: () => openClosure(page),
      loadedText: 'Sana Qureshi',
    },
    {
      name: 'closure-preview',
      requestPath: /^\/staff\/closure-preview/,
      async openScreen() {
        await openAdvisories(page);
        await pressButton(page, 'New advisory');
        await fillGurezClosure(page);
        await pressButton(page, 'Preview closure');
      },
      loadedText: 'Refunds if all cancel',
    },
  ]);
});
