import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/content/Badge';
import { Text } from '../../components/content/Text';
import { RowGroup } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Flex';
import { Section } from '../../components/layout/Section';
import { useToday } from '../../hooks/device/useServerTime';
import type { Voucher } from '../../services/api/generatedApi';
import { addCalendarDays, formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { t } from '../../i18n/i18n';

export function VoucherItinerary({ voucher }: { voucher: Voucher }): ReactNode {
  const today = useToday();
  if (voucher.itinerary.length === 0) return null;
  return (
    <Section title={t('voucher.itineraryTitle')}>
      <RowGroup>
        {voucher.itinerary.map(({ day, title, text }) => {
          const date = addCalendarDays(voucher.startDate, day - 1);
          return (
            <Column key={day} accessible gap={2} style={styles.day}>
              <Row justify="space-between">
                <Text variant="captionStrong" color="primary">
                  {joinDetails(
                    t('voucher.dayNumber', { day }),
                    formatDate(date),
                  )}
                </Text>
                {date === today && <Badge label={t('common.today')} />}
              </Row>
              {title ? <Text variant="subheading">{title}</Text> : null}
              <Text color="textSecondary">{text}</Text>
            </Column>
          );
        })}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ day: { padding: 14 } });
