import type { ReactNode } from 'react';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { ListRow } from '../../../components/controls/ListRow';
import { Notice } from '../../../components/feedback/Notice';
import { RowGroup } from '../../../components/layout/Card';
import { Header } from '../../../components/layout/Header';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Section } from '../../../components/layout/Section';
import { useQuery } from '../../../hooks/queries/useQuery';
import type { ScreenProps } from '../../../routes/screenProps';
import { api, type Enquiry } from '../../../services/api/generatedApi';
import { formatInstant } from '../../../utils/dates';
import { formatPhone } from '../../../utils/phoneNumbers';
import { joinDetails } from '../../../utils/text';
import { ContactBar } from '../bookings/ContactBar';
import { QuotationsSection } from '../quotations/QuotationsSection';
import { describeEnquiryTrip } from './describeEnquiry';
import { EnquiryBadge } from './EnquiryBadge';
import { FollowUpSection } from './FollowUpSection';
import { OutcomeSection } from './OutcomeSection';
import { RequestCard } from './RequestCard';

export function StaffEnquiryScreen({
  navigation,
  route,
}: ScreenProps<'StaffEnquiry'>): ReactNode {
  const { enquiryId } = route.params;
  const query = useQuery(api.endpoints.getEnquiry, { id: enquiryId });
  const editQuotation = (quotationId?: string): void =>
    navigation.navigate('QuotationEditor', { enquiryId, quotationId });
  return (
    <QueryScreen
      query={query}
      title="Enquiry"
      onBack={navigation.goBack}
      skeletonHeights={[60, 140, 190]}
    >
      {(enquiry) => (
        <Screen
          footer={
            !enquiry.isErased &&
            !enquiry.latestQuotation && (
              <Button
                needsNetwork
                label="Make a quote"
                onPress={() => editQuotation()}
              />
            )
          }
          header={
            <Header
              title={enquiry.name}
              subtitle={formatPhone(enquiry.phone)}
              onBack={navigation.goBack}
              actions={
                !enquiry.isErased && (
                  <IconButton
                    icon="create-outline"
                    label="Edit enquiry"
                    variant="header"
                    onPress={() =>
                      navigation.navigate('EnquiryEditor', { enquiryId })
                    }
                  />
                )
              }
            />
          }
        >
          <ScrollBody onRefresh={query.refetch}>
            <ContactBar
              booking={{ leadPhone: enquiry.phone, userId: enquiry.userId }}
              onChat={(userId) => navigation.navigate('StaffChat', { userId })}
            />
            {enquiry.isErased && (
              <Notice
                icon="trash-outline"
                message="This customer's details have been erased."
              />
            )}
            {enquiry.lostReason && (
              <Notice
                icon="close-circle-outline"
                title="Why it was lost"
                message={enquiry.lostReason}
              />
            )}
            <RequestCard enquiry={enquiry} />
            {enquiry.latestQuotation && (
              <QuotationsSection
                enquiryId={enquiryId}
                onEdit={editQuotation}
                onOpenBooking={(bookingId) =>
                  navigation.navigate('StaffBooking', { bookingId })
                }
              />
            )}
            {!enquiry.isErased && <FollowUpSection enquiry={enquiry} />}
            <EarlierEnquiries
              enquiries={enquiry.earlierEnquiries}
              onOpen={(id) =>
                navigation.push('StaffEnquiry', { enquiryId: id })
              }
            />
            {!enquiry.isErased && <OutcomeSection enquiry={enquiry} />}
          </ScrollBody>
        </Screen>
      )}
    </QueryScreen>
  );
}

interface EarlierEnquiriesProps {
  enquiries: Enquiry[];
  onOpen: (enquiryId: string) => void;
}

function EarlierEnquiries({
  enquiries,
  onOpen,
}: EarlierEnquiriesProps): ReactNode {
  if (enquiries.length === 0) return null;
  return (
    <Section title="Earlier from this phone">
      <RowGroup>
        {enquiries.map((enquiry) => (
          <ListRow
            key={enquiry.id}
            canStack
            title={formatInstant(enquiry.createdAt, 'd MMM yyyy')}
            subtitle={joinDetails(
              describeEnquiryTrip(enquiry),
              enquiry.lostReason,
            )}
            trailing={<EnquiryBadge enquiry={enquiry} />}
            onPress={() => onOpen(enquiry.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
