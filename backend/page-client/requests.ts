const REQUEST_TIMEOUT_MS = 10_000;

export type FetchResult = { status: 'ok'; text: string } | { status: 'gone' | 'unreachable' };

/** A captive portal or a proxy can answer with any status, but not with this server's headers. */
function isFromServer(response: Response): boolean {
  return response.headers.has('x-robots-tag');
}

/** Never rejects. `gone` means that the server has ended the link, so a retry cannot help. */
export async function fetchText(url: string): Promise<FetchResult> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, { signal: controller.signal, redirect: 'error' });
    const text = await response.text();
    if (!isFromServer(response)) return { status: 'unreachable' };
    if (response.ok) return { status: 'ok', text };
    return { status: response.status === 404 ? 'gone' : 'unreachable' };
  } catch {
    return { status: 'unreachable' };
  } finally {
    clearTimeout(timer);
  }
}
