import { readFile } from 'node:fs/promises';

import { withTemporaryFile } from '@everyroll/backend/integrations/temporary-directories';
import { execa } from 'execa';
import { ExifTool } from 'exiftool-vendored';

/** Runs ffmpeg on `content`. Both argument lists are split at spaces. */
export function convertWithFfmpeg(
  content: Uint8Array,
  outputArguments: string,
  inputArguments = '',
): Promise<Buffer> {
  const splitArguments = (text: string) => text.split(/\s+/).filter(Boolean);
  return withTemporaryFile(content, async (filePath) => {
    const outputPath = `${filePath}-output`;
    await execa`ffmpeg -loglevel error ${splitArguments(inputArguments)} -i ${filePath} ${splitArguments(outputArguments)} ${outputPath}`;
    return readFile(outputPath);
  });
}

interface VideoDescription {
  streams: Record<string, string | number>[];
  packets: { codec_type: string; pos: string; size: string; data_hash: string }[];
}

export function describeVideo(content: Uint8Array): Promise<VideoDescription> {
  return withTemporaryFile(content, async (filePath) => {
    const { stdout } =
      await execa`ffprobe -loglevel error -of json -show_streams -show_packets -show_data_hash md5 ${filePath}`;
    return JSON.parse(stdout);
  });
}

export async function listContentPacketHashes(video: Uint8Array): Promise<string[]> {
  const { packets } = await describeVideo(video);
  const contentPackets = packets.filter(({ codec_type }) =>
    ['video', 'audio'].includes(codec_type),
  );
  return contentPackets.map((packet) => packet.data_hash).sort();
}

const PRIVATE_TAG_PATTERN = /GPS|[Ll]ocation|City|Country|Serial|MCCData/;

/** Reads and writes tags through an ExifTool process that is independent of the server's. */
export function createTagInspector() {
  const exifTool = new ExifTool({ maxProcs: 1, useMWG: false, taskTimeoutMillis: 120_000 });

  function readTags(
    content: Uint8Array,
    readArgs: string[] = [],
  ): Promise<Record<string, unknown>> {
    return withTemporaryFile(content, (filePath) => exifTool.readRaw(filePath, { readArgs }));
  }

  return {
    readTags,
    async listPrivateTags(content: Uint8Array): Promise<string[]> {
      const tags = await readTags(content, ['-ee', '-a', '-G3:1']);
      return Object.keys(tags).filter((name) => PRIVATE_TAG_PATTERN.test(name));
    },
    async hashImageData(content: Uint8Array): Promise<unknown> {
      return (await readTags(content, ['-ImageDataHash'])).ImageDataHash;
    },
    addTags(content: Uint8Array, writeArgs: string[]): Promise<Buffer> {
      return withTemporaryFile(content, async (filePath) => {
        await exifTool.write(filePath, {}, { writeArgs });
        return readFile(filePath);
      });
    },
    close: () => exifTool.end(),
  };
}
