import { mapValues } from 'es-toolkit';
import openApi from '../../openapi.json' with { type: 'json' };
import { buildShares } from '../support/money.ts';

/** Valid values by field name, where the field's schema does not imply one. */
function buildFieldValues(records) {
  return {
    packageId: records.departure.packageId,
    departureId: records.emptyDeparture.id,
    bookingId: records.booking.id,
    reviewId: records.review.id,
    videoId: records.video.id,
    imageId: records.picture.id,
    coverImageId: records.picture.id,
    images: [records.picture.id],
    packageIds: [records.unusedPackage.id],
    hotelId: records.hotel.id,
    reservationIds: [records.reservation.id],
    tierId: records.tier.id,
    addOnId: records.addOn.id,
    children: [],
    reads: [{ url: '/packages?category=yatra', etag: 'W/"stale"' }],
    destinationId: 'dal-lake',
    destinationIds: ['dal-lake'],
    email: records.newTraveller.user.email,
    idToken: 'fake-apple:meera@example.com',
    codeVerifier: 'a'.repeat(43),
    referralCode: records.traveller.user.referralCode,
    version: records.voucher.version,
    gstin: '27AAPFU0939F1ZV',
    stateCode: '27',
    expectedInvoiceId: undefined,
    time: '10:30',
    month: '2027-07',
    shares: buildShares(),
    travellerAges: [30],
    endsAt: '2027-03-09T04:30:00Z',
    'Idempotency-Key': 'key',
    sequenceNumber: 1,
    assigneeId: records.member.user.id,
    enquiryId: records.enquiry.id,
    actorId: records.staff.user.id,
    userIds: records.traveller.user.id,
    cursor: undefined,
    expected: undefined,
    balanceDueDate: '2027-07-20',
    receivedOn: '2027-03-01',
    expectedPaidPaise: 5_200_00,
    amountPaise: 1_000_00,
    advancePaise: 2_600_00,
    agreedTotalPaise: 12_999_00,
    expectedTotalPaise: 12_999_00,
    expectedAmountPaise: 20_798_00,
    expectedRefundPaise: 5_200_00,
  };
}

/** The record that `{id}` names, by the path segment before it. */
function buildIdsByResource(records) {
  return {
    advisories: records.advisory.id,
    bookings: records.booking.id,
    chats: records.traveller.user.id,
    deals: records.deal.id,
    'deletion-requests': records.deletionRequest.id,
    departures: records.departure.id,
    destinations: 'dal-lake',
    'hidden-authors': records.hiddenAuthor.id,
    enquiries: records.enquiry.id,
    hotels: records.hotel.id,
    drivers: records.driver.id,
    reservations: records.reservation.id,
    members: records.member.user.id,
    packages: records.departure.packageId,
    payments: records.payment.id,
    quotations: records.quotation.id,
    reels: records.reel.id,
    refunds: records.refund.id,
    reviews: records.review.id,
    seasons: records.season.id,
    'supplier-balances': records.hotel.id,
    'tax-documents': records.taxDocument.id,
    'unmatched-captures': records.unmatchedCapture.id,
    wishlist: records.departure.packageId,
  };
}

function buildOverridesByOperation(records) {
  const addOnChange = {
    id: records.addOnBooking.id,
    expectedTotalPaise: 25_998_00,
  };
  const quotedTrip = {
    departureId: undefined,
    travellers: 2,
    children: [{ age: 9, hasBed: true }],
    validUntil: '2027-03-08',
  };
  return {
    changeBookingStatus: {
      status: 'confirmed',
      expectedStatus: 'advance_paid',
    },
    createStaffBooking: { departureId: undefined },
    getStaffQuote: { departureId: undefined },
    createGoodwillRefund: {
      expectedPaidPaise: 5_200_00,
      id: records.retainingBooking.id,
    },
    submitEnquiry: { travellers: 2, children: [{ age: 9, hasBed: true }] },
    createStaffEnquiry: { travellers: 2, children: [{ age: 9, hasBed: true }] },
    editEnquiry: { travellers: 2, children: [{ age: 9, hasBed: true }] },
    previewQuotation: quotedTrip,
    createQuotation: quotedTrip,
    reviseQuotation: quotedTrip,
    createReservations: {
      departureId: undefined,
      hotelId: undefined,
      driverId: records.driver.id,
      replacedId: records.reservation.id,
      tripVersion: records.tripVersion,
    },
    editReservation: {
      endDate: '2027-07-22',
      reviewedVersion: records.tripVersion,
    },
    claimBooking: { token: records.bookingPage.token },
    createReview: { id: records.completedBooking.id },
    createSplitShares: { id: records.hold.id },
    deleteDeparture: { id: records.emptyDeparture.id },
    deleteDestination: { id: records.addedDestination.id },
    deletePackage: { id: records.unusedPackage.id },
    getRescheduleOptions: { client: records.staff },
    joinDayWaitlist: { packageId: records.anyDatePackage.id },
    issueInvoice: { expectedTotalPaise: 25_998_00 },
    joinWaitlist: { departureId: records.fullDeparture.id },
    createPayment: { method: 'emi', amountPaise: 20_798_00 },
    approveRefund: { expectedAmountPaise: 5_200_00 },
    recordManualReturn: {
      id: records.cashRefund.id,
      expectedAmountPaise: 5_200_00,
    },
    requestDeletion: { client: records.newTraveller },
    rescheduleBooking: { client: records.staff, departureId: undefined },
    retryRefund: { id: records.failedRefund.id },
    undoBookingStatus: {
      id: records.confirmedBooking.id,
      expectedStatus: 'confirmed',
    },
    addAddOns: addOnChange,
    previewAddOns: addOnChange,
    previewChange: { ...addOnChange, travellers: 2 },
    changeBooking: {
      ...addOnChange,
      travellerNames: ['Aarav Sharma', 'Meera Bhat'],
      travellerIds: records.changeOptions.party.map(({ id }) => id),
      expectedTotalPaise: 26_998_00,
      expectedVersion: records.changeOptions.version,
    },
    correctNames: { travellerNames: ['Aarav Sharma', 'Meera Bhat'] },
    correctPayment: { id: records.cashPayment.id },
    voidPayment: { id: records.cashPayment.id },
    correctBooking: { travellerNames: ['Aarav Sharma', 'Meera Bhat'] },
    updateChecklistItem: {
      text: 'Permit',
      travellerId: records.checklist.travellers[0].id,
    },
    substituteDay: {
      id: records.dayClosure.id,
      date: records.dayClosure.startDate,
      bookingIds: [records.closedBooking.id],
    },
    createPackage: { id: records.tier.id, days: 4 },
    editPackage: { days: 4 },
    updatePackage: { days: 4 },
    getCalendar: {
      id: records.anyDatePackage.id,
      tierId: undefined,
      addOns: undefined,
    },
    getQuote: {
      startDate: undefined,
      travellers: 2,
      children: [{ age: 9, hasBed: true }],
    },
    createBooking: {
      startDate: undefined,
      travellers: 2,
      travellerNames: ['Aarav Sharma', 'Tara Sharma'],
      children: [{ age: 9, hasBed: true }],
      expectedTotalPaise: 25_998_00,
    },
    updateDeparture: { id: records.emptyDeparture.id },
  };
}

/** Includes every optional property, so that each one is mutated. */
function buildValue(name: string, schema, values) {
  if (name in values) return values[name];
  if (schema.$ref) {
    return buildValue(
      name,
      openApi.components.schemas[schema.$ref.split('/').at(-1)],
      values,
    );
  }
  if (schema.anyOf) return buildValue(name, schema.anyOf[0], values);
  if (schema.enum) return schema.enum[0];
  if (schema.items) return [buildValue(name, schema.items, values)];
  if (schema.properties) {
    return mapValues(schema.properties, (property, key) =>
      buildValue(key, property, values),
    );
  }
  if (schema.type === 'boolean') return true;
  if (schema.type === 'integer' || schema.type === 'number')
    return schema.minimum ?? 1;
  if (schema.format === 'date') return '2027-07-21';
  if (schema.format === 'date-time') return '2027-03-02T04:30:00Z';
  return /phone$/i.test(name) ? '98765 43210' : 'Dal Lake at dawn';
}

function buildParameters({ parameters = [] }, location: string, values) {
  return Object.fromEntries(
    parameters
      .filter((parameter) => parameter.in === location)
      .map(({ name, schema }) => [name, buildValue(name, schema, values)]),
  );
}

function buildApiRequest(records, path: string, method: string, operation) {
  const values = {
    client: path.startsWith('/staff') ? records.staff : records.traveller,
    id: buildIdsByResource(records)[path.match(/([\w-]+)\/{id}/)?.[1]],
    ...buildFieldValues(records),
    ...buildOverridesByOperation(records)[operation.operationId],
  };
  const content = operation.requestBody?.content ?? {};
  const bodySchema = content['application/json']?.schema;
  return {
    name: operation.operationId,
    method: method.toUpperCase(),
    path,
    token: values.client.token,
    contentType: Object.keys(content)[0],
    params: buildParameters(operation, 'path', values),
    query: buildParameters(operation, 'query', values),
    headers: buildParameters(operation, 'header', values),
    body: bodySchema && buildValue('body', bodySchema, values),
  };
}

/** The routes that openapi.json does not describe. */
function listPageRequests({
  quotation,
  departure,
  payment,
  share,
  newTraveller,
}) {
  const checkout = { token: payment.checkoutUrl.split('/').at(-1) };
  const link = { token: share.url.split('/').at(-1) };
  const quote = { token: quotation.url.split('/').at(-1) };
  const form = {
    method: 'POST',
    contentType: 'application/x-www-form-urlencoded',
  };
  return [
    { path: '/terms' },
    { path: '/privacy' },
    { path: '/delete-account' },
    {
      path: '/delete-account',
      ...form,
      body: { email: newTraveller.user.email },
    },
    { path: '/trips/{id}', params: { id: departure.packageId } },
    { path: '/static/{file}', params: { file: 'page.css' } },
    { path: '/pay/{token}', params: link, query: { result: 'failed' } },
    {
      path: '/pay/{token}',
      params: link,
      ...form,
      body: { payerName: 'Kabir Bhat', amountPaise: share.amountPaise },
    },
    { path: '/quote/{token}', params: quote },
    {
      path: '/quote/{token}',
      params: quote,
      ...form,
      body: {
        optionIndex: 0,
        version: '1-520000',
        names: 'Neha Sethi',
        ages: 30,
      },
    },
    { path: '/quote/{token}/release', params: quote, method: 'POST' },
    { path: '/checkout/{token}', params: checkout },
    { path: '/checkout/{token}/result', params: checkout },
    {
      path: '/checkout/{token}/callback',
      params: checkout,
      ...form,
      body: { status: 'failed' },
    },
    { path: '/webhooks/payments', ...form, body: { event: 'unknown' } },
  ].map(({ method = 'GET', ...request }) => ({
    name: `${method} ${request.path}`,
    method,
    ...request,
  }));
}

/** One request that succeeds for each HTTP operation and each page. */
export function listValidRequests(records) {
  const apiRequests = Object.entries(openApi.paths)
    .filter(([path]) => path !== '/ws')
    .flatMap(([path, operations]) =>
      Object.entries(operations).map(([method, operation]) =>
        buildApiRequest(records, path, method, operation),
      ),
    );
  return [...apiRequests, ...listPageRequests(records)];
}
