import type { LogFilters } from '@/domain/logFilters';
import type { SharedFile } from '@/services/fileSharing/types';

import { type ApiClient, unwrapResponse, waitForBody } from './client';
import { NetworkError } from './errors';

const LINE_FEED = 0x0a;

export interface ExportProgress {
  receivedCount: number;
  totalCount: number;
}

interface DownloadOptions {
  homeId: string;
  filters: LogFilters;
  file: SharedFile;
  signal: AbortSignal;
  onProgress: (progress: ExportProgress) => void;
}

function countLines(bytes: Uint8Array): number {
  let lineCount = 0;
  for (let index = bytes.indexOf(LINE_FEED); index >= 0; index = bytes.indexOf(LINE_FEED, index + 1)) {
    lineCount += 1;
  }
  return lineCount;
}

/** Streams the CSV into `file`. Throws unless every row that the server announced has arrived. */
export async function downloadLog(
  api: ApiClient,
  { homeId, filters, file, signal, onProgress }: DownloadOptions,
): Promise<void> {
  const params = { path: { id: homeId }, query: filters };
  const request = api.GET('/homes/{id}/events/export', { params, signal, parseAs: 'stream' });
  const reader = (await unwrapResponse(request))?.getReader();
  const totalCount = Number((await request).response.headers.get('X-Row-Count'));

  // The first line holds the column names.
  let receivedCount = -1;
  while (reader) {
    const { done, value: bytes } = await waitForBody(reader.read());
    if (done) break;
    file.appendBytes(bytes);
    receivedCount += countLines(bytes);
    onProgress({
      receivedCount: Math.max(receivedCount, 0),
      totalCount: Math.max(totalCount, receivedCount),
    });
  }
  if (receivedCount < totalCount) {
    throw new NetworkError(`The export ended after ${receivedCount} of ${totalCount} rows`);
  }
}
