import pLimit from 'p-limit';
import sharp, { type JpegOptions, type SharpOptions } from 'sharp';

import { DNG_MIME_TYPE, HEIF_MIME_TYPES } from '../formats/format-detection';
import { attachIccProfile } from '../formats/jpeg-segments';
import { UndecodableMediaError } from '../undecodable-media-error';
import { decodeHeif } from './heif-decoder';
import { fitInside } from './imaging';
import { detectPhotoType, openPhoto, type PhotoSource } from './photo-source';

/** Photos above this size take turns if their decoder holds them whole in memory. */
const LARGE_PHOTO_PIXELS = 64_000_000;
const MAX_KEPT_PROFILE_BYTES = 16_384;
/** Other decoder warnings concern harmless deviations, which many cameras have. */
const DATA_LOSS_WARNING_PATTERN = /premature end|bad Huffman code|instead of RST/i;
const DIAGNOSIS_ATTEMPT_COUNT = 5;
const MIN_DATA_LOSS_COUNT = 2;

/** The clockwise angle and the mirroring, applied first, of EXIF orientations 1 to 8. */
const ORIENTATION_TRANSFORMS = [
  { angle: 0, isMirrored: false },
  { angle: 0, isMirrored: true },
  { angle: 180, isMirrored: false },
  { angle: 180, isMirrored: true },
  { angle: 270, isMirrored: true },
  { angle: 90, isMirrored: false },
  { angle: 90, isMirrored: true },
  { angle: 270, isMirrored: false },
];

const runExclusively = pLimit(1);
const runDiagnosis = pLimit(1);

interface PreviewOptions {
  maxEdge: number;
  jpeg: JpegOptions;
}

async function encodeHeifPreview(source: PhotoSource, options: PreviewOptions): Promise<Buffer> {
  const size = fitInside(source.metadata, options.maxEdge);
  const pixels = await decodeHeif(source, size);
  const jpeg = await sharp(pixels, { raw: { ...size, channels: 3 } })
    .jpeg(options.jpeg)
    .toBuffer();
  return source.metadata.icc ? attachIccProfile(jpeg, source.metadata.icc) : jpeg;
}

/**
 * sharp decodes a JPEG at half size only from a threefold reduction, which a phone's 12 MP just
 * miss. libvips takes loader options as a suffix of the path.
 */
function getDecoderPath({ filePath, metadata }: PhotoSource, maxEdge: number): string {
  const { format, width, height } = metadata;
  const reduction = Math.min(Math.floor(Math.max(width, height) / maxEdge), width, height);
  return format === 'jpeg' && reduction === 2 ? `${filePath}[shrink=2]` : filePath;
}

function resizePhoto(source: PhotoSource, options: PreviewOptions, failOn: SharpOptions['failOn']) {
  const { space, icc, orientation = 1 } = source.metadata;
  // Not autoOrient: a DNG's preview does not carry the orientation that applies to it.
  const { angle = 0, isMirrored = false } = ORIENTATION_TRANSFORMS[orientation - 1] ?? {};
  const pipeline = sharp(getDecoderPath(source, options.maxEdge), {
    ...source.inputOptions,
    failOn,
  })
    .resize(options.maxEdge, options.maxEdge, {
      fit: 'inside',
      withoutEnlargement: true,
      kernel: 'cubic',
    })
    .flop(isMirrored)
    .rotate(angle)
    .flatten({ background: 'white' })
    .jpeg(options.jpeg);
  // Keeping the profile preserves a wide gamut, and takes half the time of converting to sRGB.
  const keepsProfile = space === 'srgb' && icc && icc.length <= MAX_KEPT_PROFILE_BYTES;
  return (keepsProfile ? pipeline.keepIccProfile() : pipeline).toBuffer();
}

/**
 * libvips has one error buffer per process, so a concurrent pipeline can clear a message or add to
 * it. The strict decode is therefore repeated, one at a time, and no single message decides.
 */
async function hasDataLoss(decodeStrictly: () => Promise<Buffer>): Promise<boolean> {
  let dataLossCount = 0;
  for (let attemptIndex = 0; attemptIndex < DIAGNOSIS_ATTEMPT_COUNT; attemptIndex++) {
    await runDiagnosis(decodeStrictly).catch((error: Error) => {
      if (DATA_LOSS_WARNING_PATTERN.test(error.message)) dataLossCount += 1;
    });
  }
  return dataLossCount >= MIN_DATA_LOSS_COUNT;
}

function encodePreview(source: PhotoSource, options: PreviewOptions): Promise<Buffer> {
  const isTransparentAvif = source.metadata.compression === 'av1' && source.metadata.hasAlpha;
  if (HEIF_MIME_TYPES.includes(source.mimeType) && !isTransparentAvif) {
    return encodeHeifPreview(source, options);
  }
  // libtiff warns about every tag that is specific to DNG.
  const failOn = source.mimeType === DNG_MIME_TYPE ? 'error' : 'warning';
  const decodeStrictly = () => resizePhoto(source, options, failOn);
  return decodeStrictly()
    .catch(async (error: unknown) => {
      if (await hasDataLoss(decodeStrictly)) throw error;
      return resizePhoto(source, options, 'error');
    })
    .catch((cause: unknown) => {
      throw new UndecodableMediaError('damaged', { cause });
    });
}

/** Converts a photo of any supported format to an upright JPEG with at most an ICC profile. */
export async function createPreview(filePath: string, options: PreviewOptions): Promise<Buffer> {
  const source = await openPhoto(filePath, await detectPhotoType(filePath));
  const { width, height, isProgressive } = source.metadata;
  const isDecodedByRows = source.mimeType === 'image/jpeg' && !isProgressive;
  return width * height > LARGE_PHOTO_PIXELS && !isDecodedByRows
    ? runExclusively(encodePreview, source, options)
    : encodePreview(source, options);
}
