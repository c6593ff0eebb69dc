const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const FIRST_FRAME_MARKER = 0xc0;
const COMMENT = 0xfe;
export const MARKER_BYTES = 2;
export const SEGMENT_HEADER_BYTES = 4;
/** A frame header and a table precede the first scan. */
const MIN_HEADER_SEGMENT_COUNT = 2;
/** Bounds the memory that a file of empty segments can take. */
const MAX_SEGMENT_COUNT = 10_000;

const JPEG_SIGNATURE = Buffer.of(MARKER_PREFIX, START_OF_IMAGE, MARKER_PREFIX);

/** Application segments, each identified by its marker and the text that starts its payload. */
const SEGMENT_TYPES = {
  jfif: { marker: 0xe0, identifier: 'JFIF\0' },
  exif: { marker: 0xe1, identifier: 'Exif\0\0' },
  xmp: { marker: 0xe1, identifier: 'http://ns.adobe.com/xap/1.0/\0' },
  iccProfile: { marker: 0xe2, identifier: 'ICC_PROFILE\0' },
  multiPicture: { marker: 0xe2, identifier: 'MPF\0' },
  gainMap: { marker: 0xe2, identifier: 'urn:iso:std:iso:ts:21496:-1\0' },
  colorTransform: { marker: 0xee, identifier: 'Adobe' },
};

export type SegmentType = keyof typeof SEGMENT_TYPES;

interface JpegImage {
  end: number;
  /** Views of all that is between the start and end markers. A scan includes its coded data. */
  segments: Buffer[];
}

/** Coded data contains 0xFF only before a zero byte or a restart marker. */
function findScanEnd(file: Buffer, scanStart: number): number {
  let offset = file.indexOf(MARKER_PREFIX, scanStart);
  while (offset !== -1) {
    const nextByte = file[offset + 1] ?? 0;
    const isRestartMarker = (nextByte & 0xf8) === 0xd0;
    if (nextByte !== 0 && nextByte !== MARKER_PREFIX && !isRestartMarker) return offset;
    offset = file.indexOf(MARKER_PREFIX, offset + 1);
  }
  return file.length;
}

/** Follows the segments from the start marker at `start`, as far as they are well formed. */
function readSegments(file: Buffer, start: number, { skipsPadding }: { skipsPadding: boolean }) {
  const segments: Buffer[] = [];
  let offset = start + MARKER_BYTES;
  while (offset < file.length && segments.length < MAX_SEGMENT_COUNT) {
    const marker = file[offset + 1] ?? 0;
    if (file[offset] !== MARKER_PREFIX || marker === MARKER_PREFIX || marker === 0) {
      if (!skipsPadding) break;
      offset++;
      continue;
    }
    if (marker === END_OF_IMAGE) return { end: offset + MARKER_BYTES, segments, isComplete: true };
    if (marker < FIRST_FRAME_MARKER || offset + SEGMENT_HEADER_BYTES > file.length) break;
    if (marker === START_OF_SCAN && segments.length < MIN_HEADER_SEGMENT_COUNT) break;
    const headerEnd = offset + MARKER_BYTES + file.readUInt16BE(offset + MARKER_BYTES);
    const end = marker === START_OF_SCAN ? findScanEnd(file, headerEnd) : headerEnd;
    segments.push(file.subarray(offset, end));
    offset = end;
  }
  return { end: offset, segments, isComplete: false };
}

/** Parses the image at the start of `file`. Returns null if it has no end marker. */
export function parseJpegImage(file: Buffer): JpegImage | null {
  // Decoders skip padding between segments, and some cameras write it.
  const image = readSegments(file, 0, { skipsPadding: true });
  return image.isComplete ? image : null;
}

/** Finds the complete JPEG images that are embedded anywhere in `data`, in linear time. */
export function* findJpegImages(data: Buffer): Generator<JpegImage> {
  let offset = data.indexOf(JPEG_SIGNATURE);
  while (offset !== -1) {
    const image = readSegments(data, offset, { skipsPadding: false });
    // Unrelated data can contain the signature, but not a chain of segments after it.
    const isJpeg = image.segments.length > MIN_HEADER_SEGMENT_COUNT;
    if (isJpeg && image.isComplete) yield image;
    offset = data.indexOf(JPEG_SIGNATURE, isJpeg ? image.end : offset + 1);
  }
}

export function isMetadataSegment([, marker = 0]: Buffer): boolean {
  return (marker & 0xf0) === 0xe0 || marker === COMMENT;
}

export function hasSegmentType(segment: Buffer, type: SegmentType): boolean {
  const { marker, identifier } = SEGMENT_TYPES[type];
  const identifierEnd = SEGMENT_HEADER_BYTES + identifier.length;
  return (
    segment[1] === marker &&
    segment.toString('latin1', SEGMENT_HEADER_BYTES, identifierEnd) === identifier
  );
}

/** Returns what follows the identifier in the image's first segment of `type`. */
export function findSegmentPayload(image: JpegImage, type: SegmentType): Buffer | undefined {
  return image.segments
    .find((segment) => hasSegmentType(segment, type))
    ?.subarray(SEGMENT_HEADER_BYTES + SEGMENT_TYPES[type].identifier.length);
}

export function createSegment(type: SegmentType, payload: Uint8Array): Buffer {
  const { marker, identifier } = SEGMENT_TYPES[type];
  const header = Buffer.of(MARKER_PREFIX, marker, 0, 0);
  const segment = Buffer.concat([header, Buffer.from(identifier, 'latin1'), payload]);
  segment.writeUInt16BE(segment.length - MARKER_BYTES, MARKER_BYTES);
  return segment;
}

export function assembleJpeg(segments: Uint8Array[]): Buffer {
  return Buffer.concat([
    Buffer.of(MARKER_PREFIX, START_OF_IMAGE),
    ...segments,
    Buffer.of(MARKER_PREFIX, END_OF_IMAGE),
  ]);
}

const ICC_CHUNK_BYTES = 65_000;

/** Labels the pixels with `profile`. sharp can only convert pixels to a profile. */
export function attachIccProfile(jpeg: Buffer, profile: Buffer): Buffer {
  const chunkCount = Math.ceil(profile.length / ICC_CHUNK_BYTES);
  const profileSegments = Array.from({ length: chunkCount }, (_, index) => {
    const chunk = profile.subarray(index * ICC_CHUNK_BYTES, (index + 1) * ICC_CHUNK_BYTES);
    return createSegment('iccProfile', Buffer.concat([Buffer.of(index + 1, chunkCount), chunk]));
  });
  return assembleJpeg([...profileSegments, jpeg.subarray(MARKER_BYTES, -MARKER_BYTES)]);
}
