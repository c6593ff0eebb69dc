import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request as sendRequest, type ClientRequest } from 'node:http';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';

import { chunk } from 'es-toolkit';
import type { UploadOptions, UploadProgress, UploadResult } from 'expo-file-system';

export const UploadType = { BINARY_CONTENT: 0, MULTIPART: 1 };
const BOUNDARY = 'upload-task-boundary';

function encodeMultipart(content: Buffer, fileName: string, options: UploadOptions): Buffer {
  const startPart = (name: string) =>
    `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"`;
  const fieldParts = Object.entries(options.parameters ?? {}).map(
    ([name, value]) => `${startPart(name)}\r\n\r\n${value}\r\n`,
  );
  const fileHeader = `${startPart(options.fieldName ?? fileName)}; filename="${fileName}"\r\n\r\n`;
  return Buffer.concat([
    Buffer.from(fieldParts.join('') + fileHeader),
    content,
    Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
  ]);
}

/** Follows FileSystemUploadTask.swift: it starts asynchronously and forgets an earlier `cancel`. */
export class UploadTask {
  static latest: UploadTask | undefined;
  result: Promise<UploadResult> | undefined;
  private request: ClientRequest | undefined;
  private readonly listeners = new Set<(progress: UploadProgress) => void>();

  constructor(
    private readonly filePath: string,
    private readonly url: string,
    readonly options: UploadOptions,
  ) {
    UploadTask.latest = this;
  }
  addListener(_eventName: 'progress', listener: (progress: UploadProgress) => void) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }
  cancel() {
    this.request?.destroy(new Error('Upload was cancelled'));
  }
  release() {
    this.cancel();
  }
  uploadAsync() {
    this.result = this.sendFile();
    return this.result;
  }

  private async sendFile(): Promise<UploadResult> {
    const headers = { ...this.options.headers };
    let body = await readFile(this.filePath);
    if (this.options.uploadType === UploadType.MULTIPART) {
      headers['Content-Type'] = `multipart/form-data; boundary=${BOUNDARY}`;
      body = encodeMultipart(body, path.basename(this.filePath), this.options);
    }
    this.request = sendRequest(this.url, { method: this.options.httpMethod, headers });
    const responseArrival = once(this.request, 'response');
    this.emitProgress({ bytesSent: 0, totalBytes: body.length });
    this.request.end(body);
    const [response] = await responseArrival;
    this.emitProgress({ bytesSent: body.length, totalBytes: body.length });
    return {
      status: response.statusCode,
      // iOS does not convert header names to lower case.
      headers: Object.fromEntries(chunk(response.rawHeaders, 2)),
      body: await readText(response),
    };
  }

  private emitProgress(progress: UploadProgress) {
    for (const listener of this.listeners) listener(progress);
  }
}
