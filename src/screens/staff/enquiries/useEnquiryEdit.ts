import { useEdit } from '../../../hooks/forms/useEdit';
import {
  useEditEnquiryMutation,
  type Enquiry,
  type EnquiryChanges,
} from '../../../services/api/generatedApi';

export interface EnquirySheetProps {
  enquiry: Enquiry;
  onClose: () => void;
}

/** Returns a function that saves the fields that differ from `initialInput`, and detects a colleague's edit. */
export function useEnquiryEdit<Input extends EnquiryChanges>(
  enquiry: Enquiry,
  initialInput: Input,
): (input: Input) => Promise<Enquiry> {
  const [editEnquiry] = useEditEnquiryMutation();
  return useEdit(enquiry, initialInput, (enquiryChanges) =>
    editEnquiry({ id: enquiry.id, enquiryChanges }).unwrap(),
  );
}
