import type { ReactNode } from 'react';
import { MAX_ENQUIRY_PARTY_SIZE } from '../../../server/src/shared/enquiryRules';
import type { Party, PartyTerms } from '../party/party';
import { PartyPicker } from '../party/PartyPicker';

export type EnquiryParty = Required<Pick<Party, 'travellers' | 'children'>>;

export const DEFAULT_ENQUIRY_PARTY: EnquiryParty = {
  travellers: 2,
  children: [],
};

/** An enquiry has no price yet, so no rate card applies. */
const EMPTY_TERMS: PartyTerms = { tiers: [], addOns: [], freeUnderAge: null };

interface EnquiryPartyPickerProps {
  party: EnquiryParty;
  onChange: (party: EnquiryParty) => void;
}

export function EnquiryPartyPicker({
  party,
  onChange,
}: EnquiryPartyPickerProps): ReactNode {
  return (
    <PartyPicker
      asksForChildren
      terms={EMPTY_TERMS}
      maxTravellers={MAX_ENQUIRY_PARTY_SIZE}
      party={party}
      onChange={({ travellers, children = [] }) =>
        onChange({ travellers, children })
      }
    />
  );
}
