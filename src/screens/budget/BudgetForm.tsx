import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/controls/Chip';
import { Stepper } from '../../components/controls/Stepper';
import { TextField } from '../../components/forms/TextField';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Flex';
import { ScrollingHeader } from '../../components/layout/ScrollingHeader';
import { t } from '../../i18n/i18n';
import { useLocale } from '../../i18n/localeContext';
import { spacing } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import { formatRupees } from '../../utils/money';
import { parseBudget, type BudgetInput } from './budgetInput';
import { MaxDaysPicker } from './MaxDaysPicker';
import { MAX_TRAVELLERS } from '../../../server/src/shared/bookingRules';

const CARD_OVERLAP = 38;

function listPresets(): { label: string; amountPaise: number }[] {
  return [
    ...[20, 35, 50].map((thousands) => ({
      label: t('budget.presetThousands', { thousands }),
      amountPaise: thousands * 1_000_00,
    })),
    { label: t('budget.presetLakh'), amountPaise: 1_00_000_00 },
  ];
}

interface BudgetFormProps {
  input: BudgetInput;
  amountError: string | undefined;
  onChange: (change: Partial<BudgetInput>) => void;
}

export function BudgetForm({
  input,
  amountError,
  onChange,
}: BudgetFormProps): ReactNode {
  const isHindi = useLocale() === 'hi';
  const budgetPaise = parseBudget(input.amountText);

  function setAmount(amountPaise: number): void {
    onChange({ amountText: formatRupees(amountPaise) });
  }

  return (
    <View>
      <View style={styles.header}>
        <ScrollingHeader
          title={t('budget.title')}
          subtitle={t('budget.subtitle')}
          overlap={CARD_OVERLAP}
        />
      </View>
      <Card style={styles.card}>
        <TextField
          label={t('budget.total')}
          inputMode="decimal"
          enterKeyHint="done"
          selectTextOnFocus
          maxLength={20}
          placeholder="₹"
          value={input.amountText}
          error={amountError}
          onChangeText={(amountText) => onChange({ amountText })}
          onBlur={() => budgetPaise && setAmount(budgetPaise)}
          style={styles.amount}
        />

        <Row
          wrap
          gap={0}
          justify="space-between"
          style={[styles.presets, isHindi && styles.wrappedPresets]}
        >
          {listPresets().map(({ label, amountPaise }) => (
            <Chip
              key={label}
              label={label}
              selected={amountPaise === budgetPaise}
              onPress={() => setAmount(amountPaise)}
            />
          ))}
        </Row>
        <Stepper
          label={t('budget.travellers')}
          value={input.travellers}
          min={1}
          max={MAX_TRAVELLERS}
          onChange={(travellers) => onChange({ travellers })}
        />
        <MaxDaysPicker
          maxDays={input.maxDays}
          onChange={(maxDays) => onChange({ maxDays })}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the padding of the list that this form is the header of.
  header: { marginTop: -16, marginHorizontal: -spacing.screen },
  card: { marginTop: -CARD_OVERLAP },
  presets: { columnGap: 2, marginVertical: -4 },
  // The Hindi labels are too long for one row.
  wrappedPresets: { justifyContent: 'flex-start', columnGap: 8 },
  amount: {
    paddingVertical: 8,
    fontFamily: typography.hero.fontFamily,
    fontSize: typography.hero.fontSize,
  },
});
