import path from 'node:path';

import type { MediaFormat } from '@everyroll/contract/rules/media-formats';
import pLimit from 'p-limit';

import { readFileChunks, type Storage } from '../storage/storage';
import { withTemporaryDirectory } from '../temporary-directories';
import { writeCleanMp4 } from './mp4-cleaning';
import { writeCleanPhoto } from './photo-cleaning';
import { createTagEditor } from './tag-editor';
import { writeCleanWebm } from './webm-cleaning';

interface CopyRequest {
  storage: Storage;
  sourceKey: string;
  targetKey: string;
  format: MediaFormat;
  /** Whether the copy of a motion photo includes its clip. */
  keepsClip: boolean;
}

export interface MetadataRemover {
  /**
   * Stores a copy with the same pixels and streams, but no location or serial numbers. Resolves to
   * false, and stores nothing, if there is nothing to remove. Rejects with UndecodableMediaError
   * if the file cannot be cleaned.
   */
  storeCleanCopy: (request: CopyRequest) => Promise<boolean>;
  close: () => Promise<void>;
}

export function createMetadataRemover(): MetadataRemover {
  const tagEditor = createTagEditor();
  // Separate limits, so that no photo waits for a long video.
  const concurrencyLimits = { photo: pLimit(4), video: pLimit(2) };
  const runningCopies = new Map<string, Promise<boolean>>();

  async function writeCleanFile(
    filePath: string,
    { format: { kind, mimeType }, keepsClip }: CopyRequest,
    outputPath: string,
  ) {
    if (kind === 'photo') {
      return writeCleanPhoto({ filePath, mimeType }, outputPath, { tagEditor, keepsClip });
    }
    const writeCleanVideo = mimeType === 'video/webm' ? writeCleanWebm : writeCleanMp4;
    await writeCleanVideo(filePath, outputPath);
    return true;
  }

  function copyObject(request: CopyRequest): Promise<boolean> {
    const { storage, sourceKey, targetKey, format } = request;
    return withTemporaryDirectory(async (directory) => {
      const outputPath = path.join(directory, `clean.${format.extension}`);
      const isWritten = await storage.withLocalFile(sourceKey, (filePath) =>
        writeCleanFile(filePath, request, outputPath),
      );
      if (isWritten) await storage.writeObject(targetKey, readFileChunks(outputPath));
      return isWritten;
    });
  }

  return {
    storeCleanCopy(request) {
      const copy =
        runningCopies.get(request.targetKey) ??
        concurrencyLimits[request.format.kind](copyObject, request).finally(() =>
          runningCopies.delete(request.targetKey),
        );
      runningCopies.set(request.targetKey, copy);
      return copy;
    },
    close: tagEditor.close,
  };
}
