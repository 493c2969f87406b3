import type { ReactNode } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Header } from '../../components/layout/Header';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { QuotationCard } from '../../components/quotations/QuotationCard';
import { usePagedQuery } from '../../hooks/queries/usePagedQuery';
import { t } from '../../i18n/i18n';
import type { ScreenProps } from '../../routes/screenProps';
import { api } from '../../services/api/generatedApi';

/** The target of the push that announces a quotation. */
export function QuotationsScreen({
  navigation,
}: ScreenProps<'Quotations'>): ReactNode {
  const query = usePagedQuery(api.endpoints.listMyQuotations, {});
  return (
    <Screen
      header={
        <Header title={t('quotations.title')} onBack={navigation.goBack} />
      }
    >
      <PagedList
        query={query}
        itemHeight={130}
        renderItem={(quotation) => <QuotationCard quotation={quotation} />}
        empty={
          <EmptyState
            icon="document-text"
            title={t('quotations.emptyTitle')}
            message={t('quotations.emptyMessage')}
            action={{
              label: t('quotations.seeTrips'),
              onPress: () => navigation.popTo('Main', { screen: 'Trips' }),
            }}
          />
        }
      />
    </Screen>
  );
}
