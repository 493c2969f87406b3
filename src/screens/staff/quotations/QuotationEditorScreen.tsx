import type { ReactNode } from 'react';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { useEditorQuery } from '../../../hooks/queries/useEditorQuery';
import { combineQueries, skipToken } from '../../../hooks/queries/useQuery';
import type { ScreenProps } from '../../../routes/screenProps';
import { api } from '../../../services/api/generatedApi';
import { QuotationEditor } from './QuotationEditor';

const SKELETON_HEIGHTS = [150, 200, 130];

export function QuotationEditorScreen({
  navigation,
  route: {
    params: { enquiryId, quotationId },
  },
}: ScreenProps<'QuotationEditor'>): ReactNode {
  const enquiryQuery = useEditorQuery(api.endpoints.getEnquiry, {
    id: enquiryId,
  });
  const quotationQuery = useEditorQuery(
    api.endpoints.getQuotation,
    quotationId ? { id: quotationId } : skipToken,
  );
  const screenProps = {
    title: 'Quotation',
    onBack: navigation.goBack,
    skeletonHeights: SKELETON_HEIGHTS,
  };

  return quotationId ? (
    <QueryScreen
      {...screenProps}
      query={combineQueries(enquiryQuery, quotationQuery)}
    >
      {([enquiry, quotation]) => (
        <QuotationEditor
          enquiry={enquiry}
          quotation={quotation}
          onBack={navigation.goBack}
        />
      )}
    </QueryScreen>
  ) : (
    <QueryScreen {...screenProps} query={enquiryQuery}>
      {(enquiry) => (
        <QuotationEditor enquiry={enquiry} onBack={navigation.goBack} />
      )}
    </QueryScreen>
  );
}
