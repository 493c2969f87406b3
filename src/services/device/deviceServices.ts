import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Share } from 'react-native';
import type { Services } from '../services';
import { isMapAvailable, NativePinMap } from './map/NativePinMap';
import { nativeMediaService } from './media/nativeMediaService';
import { NativeDatePicker } from './NativeDatePicker';

const SHARED_FILE_PATTERN = /\.(pdf|csv)$/;
const CHECKOUT_RETURN_URL = 'pamposh://checkout-return';

export async function openCheckoutSession(
  url: string,
  returnUrl: string,
): Promise<void> {
  // An ephemeral session skips iOS's "wants to sign in" prompt.
  await openAuthSessionAsync(url, returnUrl, { preferEphemeralSession: true });
}

/** The services that need a phone but no account with a provider. */
export const deviceServices: Omit<
  Services,
  'apiBaseUrl' | 'SignInButtons' | 'push'
> = {
  openCheckout: (url) => openCheckoutSession(url, CHECKOUT_RETURN_URL),

  async shareText(message) {
    const { action } = await Share.share({ message });
    return action === Share.dismissedAction ? 'dismissed' : 'shared';
  },

  async shareFile({ url, headers, fileName, mimeType }) {
    const file = await File.downloadFileAsync(
      url,
      new File(Paths.cache, fileName),
      { headers, idempotent: true },
    );
    await shareAsync(file.uri, { mimeType });
  },

  // Android can resolve `shareAsync` before the other app has read the file, so `shareFile` keeps it.
  deleteSharedFiles() {
    for (const entry of Paths.cache.list()) {
      if (SHARED_FILE_PATTERN.test(entry.name)) entry.delete();
    }
  },

  DatePicker: NativeDatePicker,
  PinMap: isMapAvailable ? NativePinMap : undefined,
  media: nativeMediaService,
};
