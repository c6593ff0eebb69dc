import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { ExifTool } from 'exiftool-vendored';

import { createLimitedCommand } from '../external-programs';
import { UndecodableMediaError } from '../undecodable-media-error';

/** Everything else is removed, so a tag that nobody thought of cannot leak. */
const KEPT_EXIF_TAGS = [
  ...[
    'Orientation',
    'Make',
    'Model',
    'ModifyDate',
    'Artist',
    'Copyright',
    'WhitePoint',
    'PrimaryChromaticities',
  ].map((name) => `-IFD0:${name}`),
  ...[
    ...['DateTimeOriginal', 'CreateDate', 'SubSecTimeOriginal', 'OffsetTime', 'OffsetTimeOriginal'],
    ...['ExposureTime', 'FNumber', 'ISO', 'ExposureCompensation', 'Flash', 'WhiteBalance'],
    ...['FocalLength', 'FocalLengthIn35mmFormat', 'LensMake', 'LensModel', 'ColorSpace', 'Gamma'],
  ].map((name) => `-ExifIFD:${name}`),
  '-InteropIFD:InteropIndex',
  // Apple's maker note has the parameters of the HDR gain map, and no location or serial number.
  '-MakerNoteApple',
];

/** A DNG's first directory also describes its image data, so `-all=` leaves these tags in it. */
const PRIVATE_DNG_TAGS = [
  ...['CommonIFD0', 'CameraSerialNumber', 'CameraLabel', 'MakerNotes:all'],
  ...['DNGPrivateData', 'DNGAdobeData', 'OriginalRawFileData', 'OriginalRawFileName'],
];

const STRIP_ARGUMENTS = [
  ...['-all=', '--ICC_Profile:all', ...PRIVATE_DNG_TAGS.map((name) => `-${name}=`)],
  ...['-tagsFromFile', '@', ...KEPT_EXIF_TAGS, '-PNG:Gamma', '-PNG:SRGBRendering'],
];

const PRIVATE_TAG_ARGUMENTS = ['-ee', '-a', '-G3:1', '-location:all', '-*SerialNumber*'];
/** How the process pool reports a timeout or a lost process, and ExifTool a full disk. */
const ENVIRONMENT_ERROR_PATTERN =
  /^(timeout:|proc\.|std(in|out|err)\.|Process terminated|BatchCluster has ended|Error (creating|writing) )/;
const TASK_TIMEOUT_MS = 120_000;
const MAX_PROCESS_COUNT = 4;
const MAX_PROCESS_IDLE_MS = 30_000;

async function startExifTool(): Promise<ExifTool> {
  const { ExifTool, DefaultExiftoolArgs, exiftoolPath } = await import('exiftool-vendored');
  const command = ['perl', await exiftoolPath(), ...DefaultExiftoolArgs];
  const { program, programArguments } = createLimitedCommand(command, { niceness: 0 });
  return new ExifTool({
    exiftoolPath: program,
    exiftoolArgs: programArguments,
    exiftoolEnv: { ...process.env },
    ignoreShebang: false,
    useMWG: false,
    maxProcs: MAX_PROCESS_COUNT,
    maxIdleMsPerProcess: MAX_PROCESS_IDLE_MS,
    taskTimeoutMillis: TASK_TIMEOUT_MS,
  });
}

/** Edits photo metadata through a pool of ExifTool processes, which starts on first use. */
export function createTagEditor() {
  let startedTool: Promise<ExifTool> | undefined;
  const getExifTool = () => (startedTool ??= startExifTool());

  async function writeTags(filePath: string, writeArguments: string[]) {
    const writeArgs = ['-n', ...writeArguments, '-overwrite_original'];
    const exifTool = await getExifTool();
    // One tag is always set, because ExifTool refuses to create a block without any.
    await exifTool.write(filePath, { ExifVersion: '0232' }, { writeArgs }).catch((cause: Error) => {
      if (ENVIRONMENT_ERROR_PATTERN.test(cause.message)) throw cause;
      throw new UndecodableMediaError('damaged', { cause });
    });
  }

  return {
    /** Builds a new EXIF block from the harmless tags of `exif`. */
    async rebuildExif(exif: Uint8Array, workDirectory: string): Promise<Buffer> {
      const outputPath = path.join(workDirectory, 'rebuilt.exif');
      await writeFile(path.join(workDirectory, 'source.exif'), exif);
      await writeTags(outputPath, ['-tagsFromFile', '%dsource.exif', ...KEPT_EXIF_TAGS]);
      return readFile(outputPath);
    },
    /** Removes all but the harmless tags in place, then embeds the XMP file at `xmpPath`. */
    stripTags: (filePath: string, xmpPath?: string) =>
      writeTags(filePath, xmpPath ? [...STRIP_ARGUMENTS, `-XMP<=${xmpPath}`] : STRIP_ARGUMENTS),
    /** Lists the location and serial number tags of the file and of all that it embeds. */
    async listPrivateTags(filePath: string): Promise<string[]> {
      const exifTool = await getExifTool();
      const tags = await exifTool.readRaw(filePath, { readArgs: PRIVATE_TAG_ARGUMENTS });
      return Object.keys(tags).filter((name) => name.includes(':'));
    },
    close: async () => (await startedTool)?.end(),
  };
}

export type TagEditor = ReturnType<typeof createTagEditor>;
