import { File, UploadType } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { MediaService } from './mediaService';

export const nativeMediaService: MediaService = {
  async pickFiles(kind, maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: kind,
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return assets ?? [];
  },

  uploadFile: (file, { url, headers }) =>
    new File(file.uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      headers,
    }),
};
