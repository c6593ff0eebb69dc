import { partition, sumBy } from 'es-toolkit';

import {
  assembleJpeg,
  createSegment,
  findJpegImages,
  findSegmentPayload,
  hasSegmentType,
  isMetadataSegment,
  MARKER_BYTES,
  parseJpegImage,
  type SegmentType,
} from '../formats/jpeg-segments';
import { UndecodableMediaError } from '../undecodable-media-error';
import { createContainerXmp, createMultiPictureSegment } from './container-directory';
import { extractCleanClip } from './motion-clip';
import type { TagEditor } from './tag-editor';

/** The application segments that decide how the pixels look. */
const COLOR_SEGMENT_TYPES: SegmentType[] = ['jfif', 'iccProfile', 'colorTransform', 'gainMap'];
const ULTRA_HDR_NAMESPACE = 'http://ns.adobe.com/hdr-gain-map/1.0/';
const GAIN_MAP_NAMESPACES = [ULTRA_HDR_NAMESPACE, 'http://ns.apple.com/HDRGainMap/1.0/'];
const HARMLESS_NAMESPACES = [
  ...GAIN_MAP_NAMESPACES,
  'adobe:ns:meta/',
  'http://www.w3.org/1999/02/22-rdf-syntax-ns#',
  'http://ns.apple.com/pixeldatainfo/1.0/',
  'http://ns.apple.com/HDRToneMap/1.0/',
];

export interface CleaningOptions {
  tagEditor: TagEditor;
  keepsClip: boolean;
}

export function isEssentialSegment(segment: Buffer): boolean {
  return (
    !isMetadataSegment(segment) || COLOR_SEGMENT_TYPES.some((type) => hasSegmentType(segment, type))
  );
}

function holdsOnlyGainMapParameters(xmp: Buffer): boolean {
  const declarations = xmp.toString().matchAll(/xmlns[^=]*=\s*["']([^"']*)/g);
  const namespaces = [...declarations].map(([, namespace = '']) => namespace);
  return (
    namespaces.some((namespace) => GAIN_MAP_NAMESPACES.includes(namespace)) &&
    namespaces.every((namespace) => HARMLESS_NAMESPACES.includes(namespace))
  );
}

/** Finds the HDR gain map among the appended images. Previews and depth maps are left out. */
function extractCleanGainMap(trailer: Buffer): Buffer | null {
  for (const image of findJpegImages(trailer)) {
    const xmp = findSegmentPayload(image, 'xmp');
    const segments = image.segments.filter(isEssentialSegment);
    if (xmp && holdsOnlyGainMapParameters(xmp))
      return assembleJpeg([createSegment('xmp', xmp), ...segments]);
    if (findSegmentPayload(image, 'gainMap')) return assembleJpeg(segments);
  }
  return null;
}

function assembleWithGainMap(segments: Buffer[], gainMap: Buffer): Buffer {
  const [headerSegments, codedSegments] = partition(segments, isMetadataSegment);
  const indexOffset = MARKER_BYTES + sumBy(headerSegments, (segment) => segment.length);
  const index = createMultiPictureSegment(
    indexOffset,
    assembleJpeg(segments).length,
    gainMap.length,
  );
  return Buffer.concat([assembleJpeg([...headerSegments, index, ...codedSegments]), gainMap]);
}

/** Builds a new file from the coded picture, its colour data, its gain map and its clip. */
export async function cleanJpeg(
  file: Buffer,
  workDirectory: string,
  { tagEditor, keepsClip }: CleaningOptions,
): Promise<Buffer> {
  const image = parseJpegImage(file);
  if (!image) throw new UndecodableMediaError('truncated');
  const trailer = file.subarray(image.end);
  const gainMap = extractCleanGainMap(trailer);
  const clip = keepsClip ? await extractCleanClip(trailer, workDirectory) : null;

  const newSegments: Buffer[] = [];
  const exif = findSegmentPayload(image, 'exif');
  if (exif)
    newSegments.push(createSegment('exif', await tagEditor.rebuildExif(exif, workDirectory)));
  if (clip || gainMap?.includes(ULTRA_HDR_NAMESPACE)) {
    const sizes = { paddingBytes: 0, gainMapBytes: gainMap?.length, clipBytes: clip?.length };
    newSegments.push(
      createSegment('xmp', createContainerXmp({ mimeType: 'image/jpeg', ...sizes })),
    );
  }
  const segments = [...newSegments, ...image.segments.filter(isEssentialSegment)];
  const picture = gainMap ? assembleWithGainMap(segments, gainMap) : assembleJpeg(segments);
  return clip ? Buffer.concat([picture, clip]) : picture;
}
