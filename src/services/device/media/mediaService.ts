export interface PickedFile {
  uri: string;
}

export interface UploadTarget {
  url: string;
  headers: Record<string, string>;
}

export interface MediaService {
  /** Resolves to an empty list when the user cancels. */
  pickFiles(kind: 'images' | 'videos', maxCount: number): Promise<PickedFile[]>;
  uploadFile(
    file: PickedFile,
    target: UploadTarget,
  ): Promise<{ status: number; body: string }>;
}
