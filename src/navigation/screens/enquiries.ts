import type { EnquiryParams } from '../../routes/enquiries';
import type { ScreenDefinitions } from '../../routes/screenProps';
import { ClaimScreen } from '../../screens/claim/ClaimScreen';
import { EnquiryScreen } from '../../screens/enquiry/EnquiryScreen';
import { EnquiryEditorScreen } from '../../screens/staff/enquiries/EnquiryEditorScreen';
import { StaffEnquiryScreen } from '../../screens/staff/enquiries/StaffEnquiryScreen';

export const enquiryScreens: ScreenDefinitions<EnquiryParams> = {
  Enquiry: { component: EnquiryScreen, access: 'public' },
  Claim: { component: ClaimScreen, access: 'public', path: 'claim/:token' },
  StaffEnquiry: {
    component: StaffEnquiryScreen,
    access: 'staff',
    path: 'staff/enquiries/:enquiryId',
  },
  EnquiryEditor: { component: EnquiryEditorScreen, access: 'staff' },
};
