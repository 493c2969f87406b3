import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type {
  MethodOffers,
  PaymentRequest,
} from '../../services/api/generatedApi';
import { formatRupees } from '../../utils/money';
import type { IconName } from '../content/Icon';
import { IconCircle } from '../content/IconCircle';
import { Text } from '../content/Text';
import { Chip } from '../controls/Chip';
import { OptionRow } from '../controls/OptionRow';
import { RowGroup } from '../layout/Card';
import { Column, Row } from '../layout/Flex';
import { Section } from '../layout/Section';
import { t } from '../../i18n/i18n';
import {
  MAX_UPI_PAISE,
  MIN_EMI_PAISE,
} from '../../../server/src/shared/paymentTerms';

export type PaymentChoice =
  Pick<PaymentRequest, 'method' | 'emiMonths'> | { method: 'split' };

interface MethodOption {
  choice: PaymentChoice;
  icon: IconName;
  title: string;
  description: string;
  unavailableReason?: string | null;
}

function listMethodOptions(offers: MethodOffers): MethodOption[] {
  return [
    {
      choice: { method: 'upi' },
      icon: 'flash-outline',
      title: 'UPI',
      description:
        offers.upiCashbackPaise > 0
          ? t('payment.upiCashback', {
              amount: formatRupees(offers.upiCashbackPaise),
            })
          : t('payment.upiWithoutCashback'),
      unavailableReason:
        offers.upiUnavailableReason &&
        t('payment.upiLimit', { amount: formatRupees(MAX_UPI_PAISE) }),
    },
    {
      choice: { method: 'card' },
      icon: 'card-outline',
      title: t('payment.card'),
      description: t('payment.cardHint'),
    },
    {
      choice: { method: 'emi', emiMonths: 3 },
      icon: 'calendar-outline',
      title: 'EMI',
      description: t('payment.emiHint'),
      unavailableReason:
        offers.emiUnavailableReason &&
        t('payment.emiMinimum', { amount: formatRupees(MIN_EMI_PAISE) }),
    },
    {
      choice: { method: 'split' },
      icon: 'people-outline',
      title: t('payment.split'),
      description: t('payment.splitHint'),
    },
  ];
}

/** Falls back to `card` when the chosen method is unavailable for the amount. */
export function resolvePaymentChoice(
  choice: PaymentChoice,
  offers: MethodOffers,
): PaymentChoice {
  const option = listMethodOptions(offers).find(
    (candidate) => candidate.choice.method === choice.method,
  );
  return option?.unavailableReason ? { method: 'card' } : choice;
}

interface PaymentMethodPickerProps {
  offers: MethodOffers;
  canSplit: boolean;
  choice: PaymentChoice;
  onChange: (choice: PaymentChoice) => void;
}

export function PaymentMethodPicker({
  offers,
  canSplit,
  choice,
  onChange,
}: PaymentMethodPickerProps): ReactNode {
  const options = listMethodOptions(offers).filter(
    (option) => canSplit || option.choice.method !== 'split',
  );
  return (
    <Section title={t('payment.payWith')}>
      <RowGroup>
        {options.map(
          ({
            choice: optionChoice,
            icon,
            title,
            description,
            unavailableReason,
          }) => (
            <Column key={title}>
              <OptionRow
                leading={
                  <IconCircle
                    icon={icon}
                    tone={unavailableReason ? 'neutral' : 'success'}
                  />
                }
                title={title}
                subtitle={unavailableReason ?? description}
                subtitleColor={
                  optionChoice.method === 'upi' && !unavailableReason
                    ? 'primary'
                    : undefined
                }
                selected={optionChoice.method === choice.method}
                disabled={Boolean(unavailableReason)}
                onPress={() => onChange(optionChoice)}
              />
              {optionChoice.method === 'emi' && choice.method === 'emi' && (
                <Column style={styles.plans}>
                  <Row wrap style={styles.planChips}>
                    {offers.emiPlans.map(({ months, monthlyPaise }) => (
                      <Chip
                        key={months}
                        label={`${months} × ${formatRupees(monthlyPaise)}`}
                        selected={months === choice.emiMonths}
                        onPress={() =>
                          onChange({ method: 'emi', emiMonths: months })
                        }
                      />
                    ))}
                  </Row>
                  <Text variant="caption" color="textSecondary">
                    {t('payment.emiNote')}
                  </Text>
                </Column>
              )}
            </Column>
          ),
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  plans: { gap: 4, paddingHorizontal: 14, paddingBottom: 12 },
  planChips: { rowGap: 0 },
});
