import type { UploadFields } from '@everyroll/contract/uploads';
import { attempt } from 'es-toolkit';

import type { LocalFile, TransferResponse } from '@/device/files';
import { createResponseError, NetworkError } from '@/services/api/api-error';

export interface UploadRequest {
  eventId: string;
  fields: Record<keyof UploadFields, string>;
  file: LocalFile;
  signal: AbortSignal;
  /** The resumable upload that an earlier attempt created. */
  uploadId: string | null;
  /** Awaited before each request that discloses anything; rejects if it must not be sent. */
  authorizeRequest: () => Promise<void>;
  /** Read before each request, because the setting can change between two chunks. */
  isWifiOnly: () => boolean;
  onUploadCreated: (uploadId: string) => Promise<void>;
  onChunkStored: () => void;
  /** Reports how many bytes of the whole file have been sent. */
  onProgress: (sentBytes: number) => void;
}

/** A 413 without the API's error body comes from a proxy, and limits requests rather than files. */
export function isProxySizeRefusal({ status, body }: TransferResponse): boolean {
  if (status !== 413) return false;
  const [, parsedBody] = attempt((): unknown => JSON.parse(body));
  return createResponseError(status, parsedBody) instanceof NetworkError;
}
