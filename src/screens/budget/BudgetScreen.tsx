import { useState, type ReactNode } from 'react';
import { useDebounce } from 'use-debounce';
import { EmptyCatalogue } from '../../components/catalogue/EmptyCatalogue';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Column } from '../../components/layout/Flex';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { StatusBarBackground } from '../../components/layout/ScrollingHeader';
import { usePagedQuery } from '../../hooks/queries/usePagedQuery';
import { skipToken, useQuery } from '../../hooks/queries/useQuery';
import { t } from '../../i18n/i18n';
import type { TabScreenProps } from '../../routes/screenProps';
import { api } from '../../services/api/generatedApi';
import { formatRupees } from '../../utils/money';
import { describeBookableCount } from './availabilityText';
import { BudgetForm } from './BudgetForm';
import {
  describeBudgetRange,
  parseBudget,
  type BudgetInput,
} from './budgetInput';
import { BudgetMatchCard } from './BudgetMatchCard';

const AMOUNT_DEBOUNCE_MS = 400;
const INITIAL_BUDGET_PAISE = 20_000_00;
const EMPTY_PAGE = { items: [], nextCursor: null, totalCount: 0 };

export function BudgetScreen({
  navigation,
}: TabScreenProps<'Budget'>): ReactNode {
  const [input, setInput] = useState<BudgetInput>({
    amountText: formatRupees(INITIAL_BUDGET_PAISE),
    travellers: 2,
  });
  const { travellers, maxDays } = input;
  const [budgetPaise] = useDebounce(
    parseBudget(input.amountText),
    AMOUNT_DEBOUNCE_MS,
  );
  const isValid = budgetPaise !== undefined;
  const matches = usePagedQuery(
    api.endpoints.listPackages,
    isValid ? { budgetPaise, travellers, maxDays } : skipToken,
  );
  const results: typeof matches = isValid
    ? matches
    : { ...matches, data: EMPTY_PAGE };
  const matchCount = results.data?.totalCount ?? 0;
  const bookableCount = results.data?.bookableCount ?? matchCount;
  // The server lists the bookable packages first.
  const firstUnbookable = results.data?.items[bookableCount];

  return (
    <Screen isTab header={<StatusBarBackground />}>
      <PagedList
        query={results}
        itemHeight={106}
        header={
          <>
            <BudgetForm
              input={input}
              amountError={isValid ? undefined : describeBudgetRange()}
              onChange={(change) =>
                setInput((current) => ({ ...current, ...change }))
              }
            />
            {matchCount > 0 && (
              <Column gap={2}>
                <Text role="heading" aria-live="polite" variant="heading">
                  {t('budget.matchCount', { count: matchCount })}
                </Text>
                {bookableCount < matchCount && (
                  <Text color="textSecondary">
                    {describeBookableCount(bookableCount, travellers)}
                  </Text>
                )}
              </Column>
            )}
          </>
        }
        renderItem={(match) => (
          <Column gap={12}>
            {bookableCount > 0 && match === firstUnbookable && (
              <Text role="heading" variant="subheading">
                {t('budget.unbookableTitle')}
              </Text>
            )}
            <BudgetMatchCard
              travellerCount={travellers}
              match={match}
              onPress={() =>
                navigation.navigate('Package', {
                  packageId: match.id,
                  travellerCount: travellers,
                })
              }
            />
          </Column>
        )}
        empty={
          isValid ? (
            <NoMatches
              onOpenMap={() => navigation.navigate('Map')}
              onOpenAllPackages={() =>
                navigation.navigate('Explore', { sort: 'price_asc' })
              }
              onAsk={() =>
                navigation.navigate('Enquiry', {
                  travellers,
                  message: t('enquiry.budgetMessage', {
                    amount: formatRupees(budgetPaise),
                  }),
                })
              }
            />
          ) : (
            <EmptyState
              icon="wallet"
              title={t('budget.amountMissingTitle')}
              message={t('budget.amountMissingMessage')}
            />
          )
        }
      />
    </Screen>
  );
}

function NoMatches({
  onOpenMap,
  onOpenAllPackages,
  onAsk,
}: {
  onOpenMap: () => void;
  onOpenAllPackages: () => void;
  onAsk: () => void;
}): ReactNode {
  const categories = useQuery(api.endpoints.listCategories, undefined);
  if (categories.data?.items.length === 0)
    return <EmptyCatalogue onOpenMap={onOpenMap} />;

  const fromPrices = (categories.data?.items ?? [])
    .filter(({ isBookable }) => isBookable)
    .map(({ fromPricePaise }) => fromPricePaise);
  const message =
    fromPrices.length > 0
      ? t('budget.noMatchesWithPrice', {
          amount: formatRupees(Math.min(...fromPrices)),
        })
      : t('budget.noMatchesMessage');
  return (
    <EmptyState
      icon="wallet"
      title={t('budget.noMatchesTitle')}
      message={message}
      action={{
        label: t('budget.seeLowestPrices'),
        onPress: onOpenAllPackages,
      }}
    >
      <Button label={t('enquiry.planForMe')} variant="tonal" onPress={onAsk} />
    </EmptyState>
  );
}
