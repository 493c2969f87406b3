import type { RemoteFile } from '../../src/services/services';

export async function openCheckoutWindow(url: string): Promise<void> {
  window.open(url, '_blank', 'popup,width=420,height=720');
}

/** Replaces the share sheet: shows the text, ready to copy. */
export async function copyText(message: string): Promise<'shared'> {
  window.prompt('Copy this to share it', message);
  return 'shared';
}

export async function downloadFile({
  url,
  headers,
  fileName,
}: RemoteFile): Promise<void> {
  const response = await fetch(url, { headers });
  if (!response.ok)
    throw new Error(`downloadFile: received status ${response.status}`);

  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob());
  link.download = fileName;
  link.click();
}
