import DataLoader from 'dataloader';
import { MAX_BATCH_SIZE } from '../../../server/src/shared/batchLimits';
import type { BatchRequest, ReadBatchApiResponse } from './generatedApi';
import { toRequestFailure } from './requestFailure';
import {
  buildUrl,
  sendRequest,
  type HttpRequest,
  type HttpResult,
} from './sendRequest';

// Fewer reads, such as those that follow a tap, are answered independently.
const MIN_BATCH_SIZE = 4;
const MIN_ERROR_STATUS = 400;

export type ReadLoader = DataLoader<HttpRequest, HttpResult>;

async function sendReads(
  requests: readonly HttpRequest[],
): Promise<HttpResult[]> {
  const lastRequest = requests.at(-1);
  if (!lastRequest || requests.length < MIN_BATCH_SIZE)
    return Promise.all(requests.map(sendRequest));

  const body: BatchRequest = {
    reads: requests.map((read) => ({ url: buildUrl(read), etag: read.etag })),
  };
  const batch = await sendRequest({
    url: '/batch-reads',
    method: 'POST',
    body,
    token: lastRequest.token,
    // One query that is aborted must not abort the others.
    queryApi: { ...lastRequest.queryApi, signal: new AbortController().signal },
  });
  if (batch.failure) return requests.map(() => batch);

  const { results } = batch.data as ReadBatchApiResponse;
  return results.map(({ status, etag, body: data }) => ({
    status,
    etag,
    data,
    failure: status >= MIN_ERROR_STATUS ? toRequestFailure(data) : undefined,
    clockOffsetMs: batch.clockOffsetMs,
  }));
}

/** Sends the GET requests of one tick as one `POST /batch-reads`. */
export function createReadLoader(): ReadLoader {
  return new DataLoader(sendReads, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: (dispatchBatch) => setTimeout(dispatchBatch),
  });
}
