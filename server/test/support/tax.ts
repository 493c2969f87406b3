import { parse } from 'csv-parse/sync';
import {
  createTestBooking,
  createTestDeparture,
  createTestPackage,
  moveTestBooking,
  payTestBooking,
} from './builders.ts';
import { changeTestBooking } from './changes.ts';
import { extractPdfPages } from './pdfPages.ts';
import { fetchItems, readBody } from './serverClient.ts';
import {
  startTestServer,
  type TestServer,
  type TestUser,
} from './testServer.ts';

export const DELHI_COMPANY = {
  name: 'Deodar Labs Pvt Ltd',
  address: '14 Barakhamba Road\nNew Delhi 110001',
  gstin: '07AABCD1234E1ZA',
};

/** Gives the operator an address and a GSTIN of Jammu and Kashmir. */
export function registerOperator(staff: TestUser, overrides = {}) {
  return readBody(
    staff.patch('/staff/operator', {
      gstin: '01ABCDE1234F1ZE',
      address: 'Boulevard Road\nSrinagar 190001',
      ...overrides,
    }),
  );
}

export function requestBilling(client: TestUser, booking, billing: object) {
  return client.put(`/bookings/${booking.id}/billing`, billing);
}

export function requestInvoice(staff: TestUser, booking, body = {}) {
  return staff.post(`/staff/bookings/${booking.id}/invoice`, body);
}

export function fetchTaxDocuments(client: TestUser, booking) {
  return fetchItems(client, `/bookings/${booking.id}/tax-documents`);
}

/** Returns `[number, totalPaise]` pairs, oldest first. */
export async function fetchDocumentTotals(client: TestUser, booking) {
  const documents = await fetchTaxDocuments(client, booking);
  return documents.map(({ number, totalPaise }) => [number, totalPaise]);
}

export async function fetchDocumentText(
  client: TestUser,
  booking,
  number: string,
) {
  const documents = await fetchTaxDocuments(client, booking);
  const { id } = documents.find((document) => document.number === number);
  const pdf = await readBody(client.get(`/tax-documents/${id}`));
  return (await extractPdfPages(pdf)).join(' ');
}

/** Returns the rows by heading. An unquoted cell is a number, as a spreadsheet reads it. */
export async function fetchRegister(
  staff: TestUser,
  startDate = '2027-03-01',
  endDate = '2027-03-31',
) {
  const { text } = await staff
    .get('/staff/exports/tax-register')
    .query({ startDate, endDate })
    .expect(200);
  return parse(text, {
    bom: true,
    columns: true,
    cast: (cell, { quoting }) => (quoting || cell === '' ? cell : Number(cell)),
  });
}

/** Adds a charge, or a credit if `amountPaise` is negative, through the change route. */
export function adjustTestBooking(
  staff: TestUser,
  booking,
  description: string,
  amountPaise: number,
) {
  return changeTestBooking(staff, booking, {
    adjustments: [{ description, amountPaise }],
  });
}

export function completeTestBooking(server: TestServer, booking) {
  return moveTestBooking(server, booking, [
    'confirmed',
    'on_trip',
    'completed',
  ]);
}

/**
 * Starts a server with an unpaid booking of ₹35,000, whose advance is ₹7,000. It starts
 * in 20 days, so a cancellation keeps ₹7,000.
 */
export async function setUpUnregisteredHold() {
  const server = await startTestServer();
  const { id: packageId } = await createTestPackage(server, {
    pricePerPersonPaise: 17_500_00,
  });
  const departure = await createTestDeparture(server, {
    packageId,
    startDate: '2027-03-21',
    seatsTotal: 100,
  });
  const traveller = await server.signIn();
  return {
    server,
    departure,
    traveller,
    staff: await server.signInStaff(),
    booking: await createTestBooking(traveller, departure),
  };
}

export async function setUpTaxedHold() {
  const fixture = await setUpUnregisteredHold();
  await registerOperator(fixture.staff);
  return fixture;
}

/** The booking has RV/26-27/0001, for ₹7,000. */
export async function setUpTaxedAdvance() {
  const fixture = await setUpTaxedHold();
  await payTestBooking(fixture.traveller, fixture.booking, { method: 'card' });
  return fixture;
}

/** The booking also has RV/26-27/0002, for ₹28,000. */
export async function setUpTaxedFullPayment() {
  const fixture = await setUpTaxedAdvance();
  await payTestBooking(fixture.traveller, fixture.booking, { method: 'card' });
  return fixture;
}

/** The booking has RV/26-27/0001 for ₹7,000, and INV/26-27/0001 for ₹35,000. */
export async function setUpEarlyInvoice() {
  const fixture = await setUpTaxedAdvance();
  await readBody(requestInvoice(fixture.staff, fixture.booking));
  return fixture;
}
