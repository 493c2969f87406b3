import type { ScreenProps } from '../../../routes/screenProps';
import type { AuditLogEntry } from '../../../services/api/generatedApi';

export interface RecordLink {
  label: string;
  onPress: () => void;
}

/** Undefined when the record is deleted or has no screen. */
export function getRecordLink(
  { navigate }: ScreenProps<'AuditLog'>['navigation'],
  { recordType, recordId, bookingId, isRecordDeleted }: AuditLogEntry,
): RecordLink | undefined {
  if (isRecordDeleted) return undefined;
  if (bookingId)
    return {
      label: 'Open the booking',
      onPress: () => navigate('StaffBooking', { bookingId }),
    };

  const links: Partial<Record<AuditLogEntry['recordType'], RecordLink>> = {
    package: {
      label: 'Open the package',
      onPress: () => navigate('PackageOverview', { packageId: recordId }),
    },
    departure: {
      label: 'Open the departure',
      onPress: () => navigate('Manifest', { departureId: recordId }),
    },
    departureVoucher: {
      label: 'Open the trip pass',
      onPress: () =>
        navigate('DepartureVoucherEditor', { departureId: recordId }),
    },
    departureReservation: {
      label: 'Open the reservations',
      onPress: () => navigate('Reservations', { departureId: recordId }),
    },
    driver: {
      label: 'Open the driver',
      onPress: () => navigate('DriverEditor', { driverId: recordId }),
    },
    destination: {
      label: 'Open the destination',
      onPress: () => navigate('DestinationEditor', { destinationId: recordId }),
    },
    hotel: {
      label: 'Open the hotel',
      onPress: () => navigate('HotelEditor', { hotelId: recordId }),
    },
    season: {
      label: 'Open the season',
      onPress: () => navigate('SeasonEditor', { seasonId: recordId }),
    },
    deal: {
      label: 'Open the deal',
      onPress: () => navigate('DealEditor', { dealId: recordId }),
    },
    reel: {
      label: 'Open the reel',
      onPress: () => navigate('ReelEditor', { reelId: recordId }),
    },
    advisory: {
      label: 'Open the advisory',
      onPress: () => navigate('Advisory', { advisoryId: recordId }),
    },
    chat: {
      label: 'Open the chat',
      onPress: () => navigate('StaffChat', { userId: recordId }),
    },
    review: {
      label: 'Open the reviews',
      onPress: () => navigate('Moderation'),
    },
    operator: {
      label: 'Open the operator details',
      onPress: () => navigate('OperatorDetails'),
    },
    staffMember: {
      label: 'Open the staff list',
      onPress: () => navigate('StaffMembers'),
    },
  };
  return links[recordType];
}
