import { closeSonmarg, createSonmargDeparture } from '../support/closures.ts';
import { fetchItems, readBody } from '../support/serverClient.ts';
import {
  createCompletedBooking,
  createPaidBooking,
  createTestBooking,
  createTestPackage,
  moveTestBooking,
  startTestPayment,
} from '../support/builders.ts';
import {
  createTestDeal,
  uploadTestImage,
  uploadTestVideo,
} from '../support/catalogueBuilders.ts';
import { connectChat } from '../support/chat.ts';
import {
  adjustWallet,
  requestCancellation,
  splitTestAdvance,
} from '../support/money.ts';
import {
  createTestDestination,
  createTestHotel,
  createTestSeason,
} from '../support/rateCards.ts';
import { addReview } from '../support/reviews.ts';
import {
  createTestStaffBooking,
  createPaidStaffBooking,
  recordCashPayment,
} from '../support/staffBuilders.ts';
import {
  createAlternativeDeparture,
  createTestAdvisory,
  fetchVoucher,
  saveTestVoucher,
  setUpTrip,
} from '../support/trips.ts';
import {
  buildAvailability,
  postStaffAnyDateBooking,
} from '../support/anyDate.ts';
import { fetchPageLink } from '../support/bookingPages.ts';
import { createTestEnquiry } from '../support/enquiries.ts';
import { registerOperator, fetchTaxDocuments } from '../support/tax.ts';
import { fetchChangeOptions } from '../support/changes.ts';
import {
  createTestDriver,
  createTestReservations,
  saveTestArrival,
} from '../support/reservations.ts';

async function createRateCardRecords({
  staff,
  traveller,
  departure,
  unusedPackage,
}) {
  const { tiers, addOns } = await readBody(
    staff.patch(`/staff/packages/${departure.packageId}`, {
      addOns: [{ name: 'Shikara', unit: 'person', pricePaise: 0 }],
    }),
  );
  // Only a booking made after the edit has the add-on on its rate card.
  const addOnBooking = await createPaidBooking(traveller, departure);
  return {
    addOnBooking,
    changeOptions: await fetchChangeOptions(staff, addOnBooking),
    tier: tiers[0],
    addOn: addOns[0],
    addedDestination: await createTestDestination(staff),
    hotel: await createTestHotel(staff),
    season: await createTestSeason(staff, unusedPackage),
  };
}

async function createCatalogueRecords({ server, staff, traveller, departure }) {
  const unusedPackage = await createTestPackage(server);
  const video = await uploadTestVideo(staff);
  const fullDeparture = await createAlternativeDeparture(server, departure, {
    startDate: '2027-09-20',
    seatsTotal: 2,
  });
  await createTestBooking(
    await server.signIn('zoya@example.com'),
    fullDeparture,
  );
  const anyDatePackage = await createTestPackage(server, {
    availability: buildAvailability(),
  });
  await postStaffAnyDateBooking(staff, anyDatePackage, {
    startDate: '2027-07-21',
  }).expect(201);
  return {
    anyDatePackage,
    unusedPackage,
    ...(await createRateCardRecords({
      staff,
      traveller,
      departure,
      unusedPackage,
    })),
    video,
    fullDeparture,
    emptyDeparture: await createAlternativeDeparture(server, departure),
    picture: await uploadTestImage(staff),
    reel: await readBody(
      staff.post('/staff/reels', { videoId: video.id, caption: 'Dawn' }),
    ),
    deal: await createTestDeal(staff, unusedPackage, {
      startsAt: '2027-03-01T10:30:00+05:30',
    }),
    advisory: await createTestAdvisory(staff, { destinationId: 'gulmarg' }),
  };
}

async function createBookingRecords({
  server,
  staff,
  traveller,
  departure,
  booking,
}) {
  const hold = await createTestBooking(traveller, departure);
  const [share] = await splitTestAdvance(traveller, hold);
  const confirmedBooking = await createPaidBooking(traveller, departure);
  await moveTestBooking(server, confirmedBooking, ['confirmed']);
  await readBody(saveTestVoucher(staff, departure));
  await adjustWallet(server, traveller, 3_000_00);
  return {
    hold,
    share,
    confirmedBooking,
    completedBooking: await createCompletedBooking(
      server,
      traveller,
      departure,
    ),
    payment: await startTestPayment(traveller, booking),
    voucher: await fetchVoucher(traveller, booking),
  };
}

async function createRefundRecords({ server, staff, traveller, departure }) {
  async function createApprovedRefund(booking) {
    const refund = await requestCancellation(traveller, booking);
    await readBody(staff.post(`/staff/refunds/${refund.id}/approve`));
    return refund;
  }

  const cashBooking = await createTestBooking(traveller, departure);
  await recordCashPayment(staff, cashBooking, 5_200_00);
  const failedRefund = await createApprovedRefund(
    await createPaidBooking(traveller, departure),
  );
  server.context.paymentGateway.createRefund = async () => ({
    status: 'rejected',
    reason: 'Injected fault',
  });
  await server.runBackgroundWork();
  return {
    failedRefund,
    cancelledBooking: cashBooking,
    cashRefund: await createApprovedRefund(cashBooking),
    refund: await requestCancellation(
      traveller,
      await createPaidBooking(traveller, departure),
    ),
  };
}

async function createCorrectionRecords({
  server,
  staff,
  traveller,
  departure,
}) {
  const { payments } = await createPaidStaffBooking(staff, departure);
  const retainingBooking = await createPaidBooking(traveller, departure);
  const refund = await requestCancellation(traveller, retainingBooking);
  await readBody(
    staff.post(`/staff/refunds/${refund.id}/approve`, {
      amountPaise: 0,
      reason: 'The hotel kept it',
    }),
  );
  const { rows } = await server.context.pool.query(`
    INSERT INTO unmatched_captures (capture_ref, provider_ref, amount_paise, created_at)
    VALUES ('capture', 'order', 100, now()) RETURNING id`);
  return {
    cashPayment: payments[0],
    retainingBooking,
    unmatchedCapture: rows[0],
  };
}

async function createAccountRecords(fixture) {
  const { server, staff, traveller } = fixture;
  const newTraveller = await server.signIn('rohan.iyer@example.com');
  await readBody(
    server.guest
      .post('/delete-account')
      .type('form')
      .send({ email: newTraveller.user.email }),
  );
  const review = await addReview(fixture, 'kabir@example.com');
  await readBody(
    staff.put(`/staff/reviews/${review.id}/reply`, { text: 'Thank you.' }),
  );
  await readBody(traveller.post('/me/hidden-authors', { reviewId: review.id }));
  await (await connectChat(server, traveller)).sendMessage('Hello');
  const [deletionRequest] = await fetchItems(staff, '/staff/deletion-requests');
  const [hiddenAuthor] = await fetchItems(traveller, '/me/hidden-authors');
  const member = await server.signInMember();
  return { member, newTraveller, review, deletionRequest, hiddenAuthor };
}

async function createClosureRecords({ server, staff, traveller, booking }) {
  const departure = await createSonmargDeparture(server);
  return {
    closedBooking: await createPaidBooking(traveller, departure),
    dayClosure: await closeSonmarg(staff, '2027-07-21'),
    checklist: await readBody(
      traveller.get(`/bookings/${booking.id}/checklist`),
    ),
  };
}

async function createTaxRecords({ staff, traveller, departure }) {
  await registerOperator(staff);
  const booking = await createPaidBooking(traveller, departure);
  const [taxDocument] = await fetchTaxDocuments(traveller, booking);
  return { taxDocument };
}

async function createEnquiryRecords({ staff, departure }) {
  const enquiry = await createTestEnquiry(staff);
  const quotation = await readBody(
    staff.post(`/staff/enquiries/${enquiry.id}/quotations`, {
      departureId: departure.id,
      travellers: 2,
      options: [{}],
    }),
  );
  return { enquiry, quotation };
}

async function createReservationRecords({ staff, traveller, booking }) {
  await readBody(saveTestArrival(traveller, booking, { time: '08:15' }));
  const hotel = await createTestHotel(staff, { name: 'Reserved Lodge' });
  const { reservations, version } = await createTestReservations(
    staff,
    booking,
    {
      hotelId: hotel.id,
    },
  );
  return {
    driver: await createTestDriver(staff),
    reservation: reservations.find(({ bookingId }) => bookingId),
    tripVersion: version,
  };
}

/** Starts a server with a record on which each operation can succeed. */
export async function setUpInputRecords() {
  const fixture = await setUpTrip({ seatsTotal: 50 });
  await fixture.server.context.pool.query(
    "UPDATE packages SET checklist = '{Permit}', exclusions = '{Flights}'",
  );
  return {
    ...fixture,
    ...(await createCatalogueRecords(fixture)),
    ...(await createClosureRecords(fixture)),
    ...(await createTaxRecords(fixture)),
    ...(await createBookingRecords(fixture)),
    ...(await createRefundRecords(fixture)),
    ...(await createCorrectionRecords(fixture)),
    ...(await createAccountRecords(fixture)),
    ...(await createReservationRecords(fixture)),
    ...(await createEnquiryRecords(fixture)),
    bookingPage: await fetchPageLink(
      fixture.staff,
      await createTestStaffBooking(fixture.staff, fixture.departure),
    ),
  };
}
