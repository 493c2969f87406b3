import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { buildWhatsAppUrl } from '../../../server/src/shared/phoneNumbers';
import { t } from '../../i18n/i18n';
import { useServices } from '../../services/services';
import { formatPhone } from '../../utils/phoneNumbers';
import { useToast } from './useToast';

export interface ExternalLinks {
  callPhone: (phone: string) => void;
  openWhatsApp: (phone: string, message?: string) => void;
  composeEmail: (email: string) => void;
  openWebPage: (url: string) => void;
  openServerPage: (path: string) => void;
  openPaymentPage: (url: string) => void;
  /** Calls `onUnsent` when the share sheet fails to open, or reports that it was dismissed. */
  shareMessage: (message: string, onUnsent?: () => void) => void;
}

/** Opens another app, and shows a toast when that fails. */
export function useExternalLinks(): ExternalLinks {
  const { apiBaseUrl, openCheckout, shareText } = useServices();
  const { showFailure } = useToast();

  function reportFailure(request: Promise<unknown>, message: string): void {
    request.catch(() => showFailure({ message }));
  }

  function openWebPage(url: string): void {
    reportFailure(openBrowserAsync(url), t('failures.openPage'));
  }

  return {
    callPhone: (phone) =>
      reportFailure(
        openURL(`tel:${phone}`),
        t('failures.startCall', { phone: formatPhone(phone) }),
      ),
    openWhatsApp: (phone, message) =>
      reportFailure(
        openURL(buildWhatsAppUrl(phone, message)),
        t('failures.openWhatsApp'),
      ),
    composeEmail: (email) =>
      reportFailure(
        openURL(`mailto:${email}`),
        t('failures.openEmail', { email }),
      ),
    openWebPage,
    openServerPage: (path) => openWebPage(apiBaseUrl + path),
    openPaymentPage: (url) =>
      reportFailure(openCheckout(url), t('failures.openPaymentPage')),
    shareMessage: (message, onUnsent) =>
      void shareText(message).then(
        (result) => {
          if (result === 'dismissed') onUnsent?.();
        },
        () => {
          showFailure({ message: t('failures.openShareSheet') });
          onUnsent?.();
        },
      ),
  };
}
