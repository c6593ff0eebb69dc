import type { Page } from 'playwright-core';

/** Records every HTTP request and WebSocket frame that the page sends from now on, to any host. */
export function recordTraffic(page: Page) {
  const requests: { method: string; url: URL; headers: string[]; body: string }[] = [];
  const socketUrls: string[] = [];
  const frames: string[] = [];
  page.on('request', (request) => {
    const url = new URL(request.url());
    if (!url.protocol.startsWith('http')) return;
    requests.push({
      method: request.method(),
      url,
      headers: Object.keys(request.headers()),
      body: request.postDataBuffer()?.toString() ?? '',
    });
  });
  page.on('websocket', (socket) => {
    socketUrls.push(socket.url());
    socket.on('framesent', ({ payload }) => frames.push(String(payload)));
  });
  return { requests, socketUrls, frames };
}
