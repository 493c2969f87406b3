import type { ReactNode } from 'react';
import { BYTES_PER_MEGABYTE } from '../../../../server/src/shared/inputLimits';
import { Notice } from '../../../components/feedback/Notice';

// About 30 seconds of 720p H.264.
const LARGE_VIDEO_MEGABYTES = 20;

export function VideoSizeNotice({
  sizeBytes,
}: {
  sizeBytes: number;
}): ReactNode {
  const megabytes = Math.ceil(sizeBytes / BYTES_PER_MEGABYTE);
  const sizeMessage = `Travellers download ${megabytes} MB to watch this reel.`;
  if (megabytes <= LARGE_VIDEO_MEGABYTES) {
    return <Notice icon="cloud-download-outline" message={sizeMessage} />;
  }
  return (
    <Notice
      tone="warning"
      icon="warning-outline"
      title={sizeMessage}
      message={`That is slow on mobile data. Trim it, or record at 720p, to stay within ${LARGE_VIDEO_MEGABYTES} MB.`}
    />
  );
}
