import { launchImageLibraryAsync } from 'expo-image-picker';
import type { MediaService } from '../../src/services/device/media/mediaService';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export const browserMediaService: MediaService = {
  async pickFiles(kind, maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: kind === 'image' ? 'images' : 'videos',
      allowsMultipleSelection: maxCount > 1,
    });
    return (assets ?? [])
      .slice(0, maxCount)
      .map(({ uri, fileName, fileSize = 0 }) => ({
        uri,
        fileName,
        sizeBytes: fileSize,
      }));
  },

  // Chromium cannot decode HEIC, and the server accepts the other formats as they are.
  convertImage: async (picture) => picture,

  async captureFirstFrame(file) {
    const video = document.createElement('video');
    await new Promise((resolve, reject) => {
      video.onseeked = resolve;
      video.onerror = reject;
      // A frame can be drawn reliably only after a seek.
      video.src = `${file.uri}#t=0.01`;
    });
    const canvas = document.createElement('canvas');
    canvas.width = video.videoWidth;
    canvas.height = video.videoHeight;
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    const uri = canvas.toDataURL('image/jpeg');
    return { uri, sizeBytes: (await readBlob(uri)).size };
  },

  async uploadFile(file, { url, headers, signal, onProgress }) {
    const body = new FormData();
    body.append('file', await readBlob(file.uri));
    signal.throwIfAborted();
    // `fetch` reports no upload progress.
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers))
      request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) =>
      onProgress({ bytesSent: loaded, totalBytes: total });
    signal.addEventListener('abort', () => request.abort());
    await new Promise((resolve, reject) => {
      request.onload = resolve;
      request.onerror = reject;
      request.onabort = reject;
      request.send(body);
    });
    return { status: request.status, body: request.responseText };
  },
};
