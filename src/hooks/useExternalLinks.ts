import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { useServices } from '../services/services';
import { buildWhatsAppUrl, formatPhone } from '../utils/phoneNumbers';
import { useToast } from './useToast';

export interface ExternalLinks {
  callPhone: (phone: string) => void;
  openWhatsApp: (phone: string, message?: string) => void;
  openServerPage: (path: string) => void;
  openPaymentPage: (url: string) => void;
  shareMessage: (message: string) => void;
}

/** Hands over to another app, and says so when the phone cannot. */
export function useExternalLinks(): ExternalLinks {
  const { apiBaseUrl, openCheckout, shareText } = useServices();
  const { showFailure } = useToast();

  function reportFailure(handOver: Promise<unknown>, message: string): void {
    handOver.catch(() => showFailure({ message }));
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
    openServerPage: (path) =>
      reportFailure(
        openBrowserAsync(apiBaseUrl + path),
        "We couldn't open that page.",
      ),
    openPaymentPage: (url) =>
      reportFailure(openCheckout(url), "We couldn't open the payment page."),
    shareMessage: (message) =>
      reportFailure(shareText(message), "We couldn't open the share sheet."),
  };
}
