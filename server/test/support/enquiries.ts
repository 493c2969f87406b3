import { setUpStaff } from './catalogueBuilders.ts';
import { readBody } from './serverClient.ts';
import type { TestUser } from './testServer.ts';

export function buildEnquiryInput(overrides = {}) {
  return { name: 'Neha Sethi', phone: '98111 22334', ...overrides };
}

/** As staff record one after a call. */
export function createTestEnquiry(staff: TestUser, overrides = {}) {
  return readBody(staff.post('/staff/enquiries', buildEnquiryInput(overrides)));
}

/** As a customer sends one from the app. */
export function postEnquiry(client, overrides = {}) {
  return client.post('/enquiries', buildEnquiryInput(overrides));
}

export function fetchEnquiry(staff: TestUser, enquiry) {
  return readBody(staff.get(`/staff/enquiries/${enquiry.id}`));
}

export function editTestEnquiry(staff: TestUser, enquiry, changes: object) {
  return staff.patch(`/staff/enquiries/${enquiry.id}`, changes);
}

export function markEnquiryLost(staff: TestUser, enquiry) {
  return readBody(
    editTestEnquiry(staff, enquiry, {
      status: 'lost',
      lostReason: 'Booked elsewhere',
    }),
  );
}

export async function setUpEnquiry(overrides = {}) {
  const fixture = await setUpStaff();
  return {
    ...fixture,
    enquiry: await createTestEnquiry(fixture.staff, overrides),
  };
}
