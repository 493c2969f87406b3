import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { buildWhatsAppUrl } from '../../../server/src/shared/phoneNumbers';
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
  shareMessage: (message: string) => void;
}

/** Opens another app, and shows a toast when that fails. */
export function useExternalLinks(): ExternalLinks {
  const { apiBaseUrl, openCheckout, shareText } = useServices();
  const { showFailure } = useToast();

  function reportFailure(request: Promise<unknown>, message: string): void {
    request.catch(() => showFailure({ message }));
  }

  function openWebPage(url: string): void {
    reportFailure(openBrowserAsync(url), "We couldn't open that page.");
  }

  return {
    callPhone: (phone) =>
      reportFailure(
        openURL(`tel:${phone}`),
        `The call didn't start. The number is ${formatPhone(phone)}.`,
      ),
    openWhatsApp: (phone, message) =>
      reportFailure(
        openURL(buildWhatsAppUrl(phone, message)),
        "We couldn't open WhatsApp.",
      ),
    composeEmail: (email) =>
      reportFailure(
        openURL(`mailto:${email}`),
        `We couldn't open your email app. The address is ${email}.`,
      ),
    openWebPage,
    openServerPage: (path) => openWebPage(apiBaseUrl + path),
    openPaymentPage: (url) =>
      reportFailure(openCheckout(url), "We couldn't open the payment page."),
    shareMessage: (message) =>
      reportFailure(shareText(message), "We couldn't open the share sheet."),
  };
}
