import type { EnquiryRequest } from '../services/api/generatedApi';

export type EnquiryParams = {
  /** The params prefill the form. */
  Enquiry: Omit<EnquiryRequest, 'name' | 'phone'> | undefined;
  Claim: { token: string };
  StaffEnquiry: { enquiryId: string };
  EnquiryEditor: { enquiryId: string } | undefined;
};
