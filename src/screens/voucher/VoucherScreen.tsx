import type { ReactNode } from 'react';
import { AdvisoryNotice } from '../../components/advisories/AdvisoryNotice';
import { Text } from '../../components/content/Text';
import { IconButton } from '../../components/controls/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { QueryView } from '../../components/feedback/QueryView';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useExternalLinks } from '../../hooks/device/useExternalLinks';
import { useToday } from '../../hooks/device/useServerTime';
import { useVoucherQuery } from '../../hooks/queries/useTripQueries';
import type { ScreenProps } from '../../routes/screenProps';
import type { Advisory, Voucher } from '../../services/api/generatedApi';
import { formatInstant, toIndiaDate } from '../../utils/dates';
import { VoucherCard } from './VoucherCard';
import { VoucherItinerary } from './VoucherItinerary';
import {
  formatVoucherText,
  listVoucherNotes,
  VoucherNote,
} from './voucherText';
import { t } from '../../i18n/i18n';

function renderAdvisory(advisory: Advisory): ReactNode {
  return <AdvisoryNotice key={advisory.id} advisory={advisory} />;
}

export function VoucherScreen({
  navigation,
  route,
}: ScreenProps<'Voucher'>): ReactNode {
  const { bookingId } = route.params;
  const query = useVoucherQuery(bookingId);
  return (
    <Screen
      header={
        <Header
          title={t('voucher.title')}
          onBack={navigation.goBack}
          actions={query.data && <ShareButton voucher={query.data} />}
        />
      }
    >
      <QueryView query={query} skeletonHeights={[480, 100]}>
        {(voucher) =>
          voucher ? (
            <ScrollBody onRefresh={query.refetch}>
              {voucher.advisories
                .filter(({ isClosure }) => isClosure)
                .map(renderAdvisory)}
              <VoucherCard voucher={voucher} />
              {listVoucherNotes(voucher).map((note) => (
                <StaffNote key={note.text} {...note} />
              ))}
              {voucher.advisories
                .filter(({ isClosure }) => !isClosure)
                .map(renderAdvisory)}
              <VoucherItinerary voucher={voucher} />
            </ScrollBody>
          ) : (
            <EmptyState
              icon="ticket"
              title={t('voucher.missingTitle')}
              message={t('voucher.missingMessage')}
              action={{
                label: t('voucher.viewBooking'),
                onPress: () => navigation.popTo('Tracker', { bookingId }),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function ShareButton({ voucher }: { voucher: Voucher }): ReactNode {
  const { shareMessage } = useExternalLinks();
  return (
    <IconButton
      icon="share-outline"
      label={t('voucher.share')}
      variant="header"
      onPress={() => shareMessage(formatVoucherText(voucher))}
    />
  );
}

function StaffNote({ text, updatedAt }: VoucherNote): ReactNode {
  const today = useToday();
  const time =
    toIndiaDate(updatedAt) === today
      ? t('voucher.todayAt', { time: formatInstant(updatedAt, 'h:mm aaa') })
      : formatInstant(updatedAt);
  return (
    <Notice
      tone="warning"
      icon="megaphone-outline"
      title={t('voucher.noteTitle')}
      message={text}
    >
      <Text variant="caption" color="warning">
        {time}
      </Text>
    </Notice>
  );
}
