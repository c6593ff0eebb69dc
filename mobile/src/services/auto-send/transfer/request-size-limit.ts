const MAX_REQUEST_BYTES = 8 * 1024 ** 2;
const MIN_REQUEST_BYTES = 64 * 1024;
const SUCCESS_COUNT_BEFORE_INCREASE = 16;

/** The most file bytes to send in one request. It adapts to proxies and to unstable networks. */
export function createRequestSizeLimit() {
  let limitBytes = MAX_REQUEST_BYTES;
  let successCount = 0;
  return {
    getBytes: () => limitBytes,
    /** Lowers the limit below `failedBytes`. Returns false if it cannot go that low. */
    recordFailure(failedBytes: number): boolean {
      successCount = 0;
      if (failedBytes <= MIN_REQUEST_BYTES) return false;
      limitBytes = Math.min(limitBytes, Math.max(Math.floor(failedBytes / 2), MIN_REQUEST_BYTES));
      return true;
    },
    recordSuccess() {
      successCount += 1;
      if (successCount % SUCCESS_COUNT_BEFORE_INCREASE !== 0) return;
      limitBytes = Math.min(limitBytes * 2, MAX_REQUEST_BYTES);
    },
  };
}

export type RequestSizeLimit = ReturnType<typeof createRequestSizeLimit>;
