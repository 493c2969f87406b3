import { screen } from '@testing-library/react-native';
import { buildPage, buildStaffUser } from '../support/builders';
import { buildEnquiry, buildEnquiryDetail } from '../support/enquiryBuilders';
import { enterText, pressControl, renderApp } from '../support/renderApp';

const EDIT_ROUTE = 'PATCH /staff/enquiries/enquiry-1';

function renderStaff({ routes, ...options }) {
  return renderApp({
    user: buildStaffUser(),
    routes: {
      'GET /staff/enquiries': buildPage([buildEnquiry()]),
      'GET /staff/enquiries/{id}': buildEnquiryDetail(),
      'GET /staff/quotations': buildPage([]),
      [EDIT_ROUTE]: buildEnquiryDetail(),
      ...routes,
    },
    ...options,
  });
}

function renderEnquiry(overrides = {}) {
  return renderStaff({
    route: { name: 'StaffEnquiry', params: { enquiryId: 'enquiry-1' } },
    routes: { 'GET /staff/enquiries/{id}': buildEnquiryDetail(overrides) },
  });
}

describe('the list', () => {
  const tab = { name: 'Inbox', params: { section: 'enquiries' } };

  test.each([
    [{}, 'New · 12 min'],
    [{ followUpDate: '2027-03-01' }, 'Call today'],
    [{ followUpDate: '2027-02-27' }, 'Call overdue'],
    [
      {
        status: 'quoted',
        latestQuotation: {
          id: 'quotation-1',
          status: 'open',
          validUntil: '2027-03-02',
          lowestTotalPaise: 27_000_00,
          optionCount: 3,
        },
      },
      'Expires tomorrow',
    ],
  ])('badges %j as "%s"', async (overrides, expectedLabel) => {
    await renderStaff({
      tab,
      routes: { 'GET /staff/enquiries': buildPage([buildEnquiry(overrides)]) },
    });

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  test("opens from Today's new enquiries", async () => {
    await renderStaff({
      tab: { name: 'Today' },
      routes: { 'GET /staff/enquiry-counts': { newCount: 1, dueCount: 0 } },
    });

    await pressControl(/New enquiries/);

    expect(
      screen.getByRole('button', { name: 'Call Neha Sethi' }),
    ).toBeOnTheScreen();
  });

  test('counts new and due enquiries on the Inbox tab', async () => {
    await renderStaff({
      tab,
      routes: { 'GET /staff/enquiry-counts': { newCount: 2, dueCount: 1 } },
    });

    expect(screen.getByRole('tab', { name: 'Inbox, 3 new' })).toBeOnTheScreen();
  });
});

describe('an enquiry', () => {
  test('saves notes with their earlier value', async () => {
    const { api } = await renderEnquiry({ notes: 'Old' });
    await pressControl(/Private notes/);
    await enterText('Notes', 'Call after 6 pm');

    await pressControl('Save notes');

    expect(api.listRequests(EDIT_ROUTE)[0].body).toEqual({
      notes: 'Call after 6 pm',
      expected: { notes: 'Old' },
    });
  });

  test('takes a follow-up date from a shortcut', async () => {
    const { api } = await renderEnquiry();
    await pressControl(/Follow up on/);
    await pressControl('Tomorrow', 'radio');

    await pressControl('Save date');

    expect(api.listRequests(EDIT_ROUTE)[0].body).toMatchObject({
      followUpDate: '2027-03-02',
    });
  });

  test('is not lost without a reason', async () => {
    await renderEnquiry();
    await pressControl('Mark as lost');

    await pressControl('Save as lost');

    expect(
      screen.getByText('Say why this enquiry was lost.'),
    ).toBeOnTheScreen();
  });

  test('is lost with a suggested reason', async () => {
    const { api } = await renderEnquiry();
    await pressControl('Mark as lost');
    await pressControl('No reply', 'radio');

    await pressControl('Save as lost');

    expect(api.listRequests(EDIT_ROUTE)[0].body).toMatchObject({
      status: 'lost',
      lostReason: 'No reply',
    });
  });

  test('lists the earlier ones from its phone', async () => {
    await renderEnquiry({
      earlierEnquiries: [
        buildEnquiry({
          id: 'enquiry-0',
          status: 'lost',
          lostReason: 'Booked elsewhere',
        }),
      ],
    });

    expect(screen.getByText(/Booked elsewhere/)).toBeOnTheScreen();
  });

  test('cannot be edited once it is erased', async () => {
    await renderEnquiry({ isErased: true, status: 'lost', phone: '' });

    expect(screen.queryByRole('button', { name: 'Edit enquiry' })).toBeNull();
  });
});

test('a new enquiry needs only a name and a number, and then opens', async () => {
  await renderStaff({
    route: { name: 'EnquiryEditor' },
    routes: {
      'POST /staff/enquiries': () =>
        Response.json(buildEnquiryDetail(), { status: 201 }),
    },
  });
  await enterText('Name', 'Neha Sethi');
  await enterText('Mobile number', '98111 22334');

  await pressControl('Save enquiry');

  expect(screen.getByRole('heading', { name: 'Neha Sethi' })).toBeOnTheScreen();
});
