import { launchImageLibraryAsync } from 'expo-image-picker';
import type { MediaService } from '../../src/services/device/media/mediaService';

export const browserMediaService: MediaService = {
  async pickFiles(kind, maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: kind,
      allowsMultipleSelection: maxCount > 1,
    });
    return assets ?? [];
  },

  async uploadFile(file, { url, headers }) {
    const body = new FormData();
    body.append('file', await (await fetch(file.uri)).blob());
    const response = await fetch(url, { method: 'POST', headers, body });
    return { status: response.status, body: await response.text() };
  },
};
