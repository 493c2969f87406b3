import { createTestEnquiry } from './enquiries.ts';
import { setUpRateCard } from './rateCards.ts';
import { readBody } from './serverClient.ts';

export const HONEYMOON_DISCOUNT = {
  description: 'Honeymoon offer',
  amountPaise: -1_000_00,
};

/** Starts a server with the standard rate card and an enquiry that has no quotation. */
export async function setUpQuoting(
  packageOverrides = {},
  departureOverrides = {},
) {
  const fixture = await setUpRateCard(packageOverrides, departureOverrides);
  const { staff, departure, deluxe, premium, luxury } = fixture;
  const enquiry = await createTestEnquiry(staff, {
    notes: 'Will pay more if pushed',
  });
  /** Three tiers for two adults: ₹27,000, ₹30,500 and ₹41,000 less ₹1,000. */
  const buildInput = (overrides = {}) => ({
    departureId: departure.id,
    travellers: 2,
    options: [
      { tierId: deluxe.id },
      { tierId: premium.id },
      { tierId: luxury.id, adjustments: [HONEYMOON_DISCOUNT] },
    ],
    ...overrides,
  });
  return {
    ...fixture,
    enquiry,
    buildInput,
    postQuotation: (overrides = {}, { id } = enquiry) =>
      staff.post(`/staff/enquiries/${id}/quotations`, buildInput(overrides)),
  };
}

export async function setUpQuotation(overrides = {}, departureOverrides = {}) {
  const fixture = await setUpQuoting({}, departureOverrides);
  const { staff, buildInput, postQuotation } = fixture;
  const quotation = await readBody(postQuotation(overrides));
  const path = `/staff/quotations/${quotation.id}`;
  return {
    ...fixture,
    quotation,
    fetchQuotation: () => readBody(staff.get(path)),
    revise: (changes = {}) => staff.put(path, buildInput(changes)),
    withdraw: () => staff.post(`${path}/withdraw`),
  };
}
