import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/content/Text';
import { Notice } from '../../components/feedback/Notice';
import { Column } from '../../components/layout/Flex';
import { Header } from '../../components/layout/Header';
import { PagedList } from '../../components/layout/PagedList';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { ReferralCard } from '../../components/rewards/ReferralCard';
import { usePagedQuery } from '../../hooks/queries/usePagedQuery';
import { combineQueries } from '../../hooks/queries/useQuery';
import { useRewardsQuery } from '../../hooks/queries/useRewardsQuery';
import { t } from '../../i18n/i18n';
import type { ScreenProps } from '../../routes/screenProps';
import { api, type Rewards } from '../../services/api/generatedApi';
import { spacing } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { formatRupees } from '../../utils/money';
import { StreakCalendarSheet } from './StreakCalendarSheet';
import { StreakWeekCard } from './StreakWeekCard';
import { WalletEntryRow } from './WalletEntryRow';
import { formatDate } from '../../utils/dates';

export function RewardsScreen({
  navigation,
}: ScreenProps<'Rewards'>): ReactNode {
  const query = useRewardsQuery();
  const ledger = usePagedQuery(api.endpoints.listWalletEntries, {});
  const { refetch } = combineQueries(query, ledger);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  return (
    <QueryScreen
      query={{ ...query, refetch }}
      title={t('rewards.title')}
      onBack={navigation.goBack}
      skeletonHeights={[160, 132, 44, 44, 44]}
    >
      {(rewards) => (
        <Screen
          header={
            <Header title={t('rewards.title')} onBack={navigation.goBack}>
              <WalletBalance rewards={rewards} />
            </Header>
          }
        >
          <PagedList
            query={{ ...ledger, refetch }}
            itemHeight={44}
            renderItem={(entry) => <WalletEntryRow entry={entry} />}
            header={
              <>
                {rewards.lockedRewards.map(
                  ({ amountPaise, spendableOn }, index) => (
                    <Notice
                      key={index}
                      icon="time-outline"
                      title={t('rewards.lockedTitle', {
                        amount: formatRupees(amountPaise),
                        date: formatDate(spendableOn, 'd MMMM yyyy'),
                      })}
                      message={t('rewards.lockedMessage')}
                    />
                  ),
                )}
                <StreakWeekCard
                  rewards={rewards}
                  onOpenCalendar={() => setIsCalendarOpen(true)}
                />
                <ReferralCard />
                <Section title={t('rewards.history')} />
              </>
            }
            empty={
              <View style={styles.emptyLedger}>
                <Notice
                  icon="wallet-outline"
                  title={t('rewards.emptyTitle')}
                  message={t('rewards.emptyMessage')}
                />
              </View>
            }
          />
          {isCalendarOpen && (
            <StreakCalendarSheet onClose={() => setIsCalendarOpen(false)} />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}

function WalletBalance({ rewards }: { rewards: Rewards }): ReactNode {
  const balance = formatRupees(rewards.walletPaise);
  return (
    <Column style={styles.balance}>
      <Column accessible aria-label={t('rewards.balanceLabel', { balance })}>
        <Text
          color="onHeaderSecondary"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {t('rewards.balance')}
        </Text>
        <Text variant="display" color="onHeader" maxFontSizeMultiplier={1.2}>
          {balance}
        </Text>
      </Column>
      <Text
        variant="caption"
        color="onHeaderSecondary"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {t('rewards.walletLimit', { percent: rewards.walletLimitPct })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  balance: { paddingHorizontal: 4 },
  emptyLedger: { paddingHorizontal: spacing.screen, paddingTop: 16 },
});
