import { act, fireEvent, screen } from '@testing-library/react-native';
import { pickSchemaProperties } from './apiContract';
import { buildPage, buildStaffUser, buildTravelPackage } from './builders';
import { buildDestination, buildPackageSummary } from './catalogueBuilders';
import { advanceTime, enterText, pressControl, renderApp } from './renderApp';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

export function buildUploadedImage(id: string) {
  const url = `https://pamposh.test/media/${id}.webp`;
  return { id, thumbUrl: url, cardUrl: url, fullUrl: url };
}

export function buildLocalFile(overrides = {}) {
  return { uri: 'file:///IMG_1.heic', sizeBytes: 1000, ...overrides };
}

export function buildUploadResponse(body: object, status = 201) {
  return { status, body: JSON.stringify(body) };
}

export function buildEditablePackage(overrides = {}) {
  const travelPackage = buildTravelPackage({
    hasBookings: false,
    hasBookedSeats: false,
    ...overrides,
  });
  return {
    ...pickSchemaProperties('EditablePackage', travelPackage),
    itinerary: travelPackage.itinerary.map((day) => ({
      imageId: null,
      ...day,
    })),
  };
}

export function buildFlashDeal(overrides = {}) {
  return {
    id: 'deal-1',
    packageId: 'package-1',
    packageTitle: 'Dal Lake Romance',
    isPackageActive: true,
    cover: null,
    discountPct: 20,
    startsAt: '2027-02-28T04:30:45.000Z',
    endsAt: '2027-03-02T18:29:00.000Z',
    status: 'active',
    pricePerPersonPaise: 12_999_00,
    dealPricePerPersonPaise: 10_399_20,
    ...overrides,
  };
}

/** Renders the app for staff, with one package and one destination. */
export function renderCatalogue({ routes, ...options }) {
  return renderApp({
    ...options,
    user: buildStaffUser(),
    routes: {
      'GET /destinations': buildPage([
        buildDestination({
          highlights: ['Gondola'],
          artwork: buildUploadedImage('artwork-gulmarg'),
        }),
      ]),
      'GET /staff/packages': buildPage([buildPackageSummary()]),
      'GET /staff/packages/package-1': buildEditablePackage(),
      'GET /staff/packages/package-1/preview': buildTravelPackage(),
      'PATCH /staff/packages/package-1': buildTravelPackage(),
      'GET /staff/deals': buildPage([]),
      'GET /staff/reels': buildPage([]),
      ...routes,
    },
  });
}

export function getRequestBody(api, route: string) {
  return api.listRequests(route).at(-1)?.body;
}

export async function setSwitch(label: string, value: boolean) {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent(control, 'valueChange', value));
  await advanceTime(0);
}

export async function pickDate(label: string, value: string) {
  await pressControl(new RegExp(`^${label}:`));
  await enterText(`${label} picker`, value);
}
