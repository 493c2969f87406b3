import { requestChange, FAMILY_NAMES } from '../support/changes.ts';
import { submitLinkForm } from '../support/money.ts';
import {
  type Choice,
  type Scenario,
  fetchSelectedBooking,
  reportResult,
  selectItem,
} from './randomOperations.ts';

async function changeParty(scenario: Scenario, choice: Choice) {
  return requestChange(
    scenario.staff,
    await fetchSelectedBooking(scenario, choice),
    {
      travellerNames: FAMILY_NAMES.slice(
        0,
        selectItem([1, 2, 3, 4], choice.variant),
      ),
      waiveFee: selectItem([false, false, true], choice.variant),
    },
  );
}

/** Includes totals just under and just over what is paid. */
async function adjustTotal(scenario: Scenario, choice: Choice) {
  const booking = await fetchSelectedBooking(scenario, choice);
  const unpaidPaise = booking.totalPaise - booking.paidPaise;
  const amountPaise = selectItem(
    [
      4_500_00,
      -2_000_00,
      -unpaidPaise - 1_500_00,
      -unpaidPaise - 40,
      -unpaidPaise + 40,
    ],
    choice.variant,
  );
  return requestChange(scenario.staff, booking, {
    adjustments: [{ description: 'Agreed', amountPaise }],
  });
}

async function addAddOn(scenario: Scenario, choice: Choice) {
  const { id, owner, travellers } = await fetchSelectedBooking(
    scenario,
    choice,
  );
  const [addOn] = scenario.travelPackage.addOns;
  return owner.post(`/bookings/${id}/add-ons`, {
    addOns: [{ addOnId: addOn.id, quantity: travellers }],
  });
}

async function editTerms(scenario: Scenario, choice: Choice) {
  const { id, startDate, totalPaise } = await fetchSelectedBooking(
    scenario,
    choice,
  );
  return scenario.staff.patch(`/staff/bookings/${id}/terms`, {
    advancePaise: selectItem([500_00, 3_500_00, totalPaise], choice.variant),
    balanceDueDate: selectItem([startDate, undefined], choice.variant),
  });
}

async function payPart(scenario: Scenario, choice: Choice) {
  const { id, owner, duePaise } = await fetchSelectedBooking(scenario, choice);
  const response = await owner.post('/payments', {
    bookingId: id,
    method: 'upi',
    amountPaise: selectItem(
      [1_000_00, 7_000_50, duePaise - 40],
      choice.variant,
    ),
    walletDebitPaise: selectItem([0, 0, 0, 100_00], choice.variant),
  });
  return response.ok
    ? reportResult(scenario, response.body, 'succeeded')
    : response;
}

/** Starts two attempts on the link, and `succeedAttempt` can settle both. */
async function startPartLinkPayment(scenario: Scenario, choice: Choice) {
  const { id } = await fetchSelectedBooking(scenario, choice);
  const response = await scenario.staff.post(
    `/staff/bookings/${id}/payment-link`,
    {
      amountPaise: selectItem([1_000_00, 9_000_00], choice.variant),
    },
  );
  if (!response.ok) return response;
  await submitLinkForm(scenario.server, response.body);
  return submitLinkForm(scenario.server, response.body);
}

export const CHANGE_OPERATIONS = {
  changeParty,
  adjustTotal,
  addAddOn,
  editTerms,
  payPart,
  startPartLinkPayment,
};
