export type MediaKind = 'image' | 'video';

export interface LocalFile {
  uri: string;
  sizeBytes: number;
  /** As in the gallery. iOS withholds it under limited access to the library. */
  fileName?: string | null;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (progress: { bytesSent: number; totalBytes: number }) => void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface MediaService {
  /** Resolves to an empty list when the user cancels. */
  pickFiles(kind: MediaKind, maxCount: number): Promise<LocalFile[]>;
  /** Returns the image in a format that the server decodes. */
  convertImage(image: LocalFile): Promise<LocalFile>;
  captureFirstFrame(video: LocalFile): Promise<LocalFile>;
  /** Sends `file` as the multipart part `file`. Resolves for every HTTP status. */
  uploadFile(file: LocalFile, request: UploadRequest): Promise<UploadResponse>;
}
