export function buildEnquiry(overrides = {}) {
  return {
    id: 'enquiry-1',
    source: 'site',
    userId: null,
    name: 'Neha Sethi',
    phone: '+919811122334',
    packageId: null,
    packageTitle: 'Winter in Kashmir',
    startDate: '2027-04-10',
    travellers: 2,
    children: [],
    message: 'Can we spend two nights in Gulmarg?',
    notes: '',
    assigneeId: null,
    assigneeName: null,
    followUpDate: null,
    status: 'new',
    lostReason: null,
    isErased: false,
    createdAt: '2027-03-01T04:18:00.000Z',
    earlierCount: 0,
    latestQuotation: null,
    ...overrides,
  };
}

export function buildEnquiryDetail(overrides = {}) {
  return { ...buildEnquiry(), earlierEnquiries: [], ...overrides };
}
