import type { Config } from '../../config.ts';

export function buildCheckoutUrl(
  config: Config,
  checkoutToken: string,
): string {
  return `${config.publicBaseUrl}/checkout/${checkoutToken}`;
}

export function buildPaymentLinkUrl(config: Config, linkToken: string): string {
  return `${config.publicBaseUrl}/pay/${linkToken}`;
}

export function buildBookingPageUrl(config: Config, pageToken: string): string {
  return `${config.publicBaseUrl}/booking/${pageToken}`;
}
