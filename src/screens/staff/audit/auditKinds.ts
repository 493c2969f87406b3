import type { IconName } from '../../../components/content/Icon';
import type { AuditKind } from '../../../services/api/generatedApi';

export const AUDIT_KINDS: Record<AuditKind, { label: string; icon: IconName }> =
  {
    bookings: { label: 'Bookings', icon: 'briefcase-outline' },
    money: { label: 'Money', icon: 'cash-outline' },
    catalogue: { label: 'Catalogue', icon: 'albums-outline' },
    trips: { label: 'Trips', icon: 'trail-sign-outline' },
    customers: { label: 'Customers', icon: 'chatbubbles-outline' },
    settings: { label: 'Staff and settings', icon: 'settings-outline' },
  };
