import { t } from '../../i18n/i18n';
import { buildAuthHeaders } from '../../services/api/sendRequest';
import { useServices, type RemoteFile } from '../../services/services';
import { useAppSelector } from '../../store/store';
import { useSubmit, type Submission } from '../forms/useSubmit';
import { useToast } from './useToast';

interface ServerFile extends Pick<RemoteFile, 'fileName' | 'mimeType'> {
  path: string;
}

/** Downloads a file with the session's token and opens the share sheet on it. */
export function useShareFile(): Submission<[ServerFile]> {
  const { apiBaseUrl, shareFile } = useServices();
  const token = useAppSelector((state) => state.session.token);
  const { showFailure } = useToast();
  return useSubmit(
    ({ path, ...file }: ServerFile) =>
      shareFile({
        ...file,
        url: apiBaseUrl + path,
        headers: buildAuthHeaders(token),
      }),
    () =>
      showFailure({
        message: t('failures.downloadFile'),
      }),
  );
}

export function useShareReceipt({
  id,
  code,
}: {
  id: string;
  code: string;
}): Submission<[]> {
  const submission = useShareFile();
  const receipt = {
    path: `/bookings/${id}/receipt`,
    fileName: `receipt-${code}.pdf`,
    mimeType: 'application/pdf',
  };
  return { ...submission, submit: () => submission.submit(receipt) };
}
