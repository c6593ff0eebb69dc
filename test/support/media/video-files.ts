import { randomUUID } from 'node:crypto';

import { convertWithFfmpeg } from './media-tools';
import { createPicture } from './test-picture';

export const HEVC_ARGUMENTS =
  '-c:v libx265 -preset ultrafast -x265-params log-level=error:pools=none:keyint=1:info=0';

/** Places the SDR picture in an HDR signal with its white at 203 nits, as ITU-R BT.2408 advises. */
export function createHdrArguments(transfer: 'arib-std-b67' | 'smpte2084'): string {
  const conversion = `tin=iec61966-2-1:pin=bt709:t=${transfer}:p=bt2020:m=bt2020nc:r=limited:npl=203`;
  return `-vf format=gbrp,zscale=${conversion},format=yuv420p10le
    -color_trc ${transfer} -color_primaries bt2020 -colorspace bt2020nc -color_range tv`;
}

interface VideoOptions {
  container?: 'mp4' | 'mov' | 'webm';
  /** ffmpeg output arguments. */
  encoding?: string;
  durationSec?: number;
  hasSound?: boolean;
}

/** Encodes the test picture as a video whose bytes are unique. */
export async function createVideo(options: VideoOptions = {}): Promise<Buffer> {
  const { container = 'mp4', encoding = '-pix_fmt yuv420p', durationSec = 1 } = options;
  const soundInput = options.hasSound ? '-f lavfi -i sine' : '';
  return convertWithFfmpeg(
    await createPicture().png().toBuffer(),
    `-t ${durationSec} ${encoding} -metadata comment=${randomUUID()} -f ${container}`,
    `${soundInput} -loop 1 -framerate 5 -f png_pipe`,
  );
}

/** Sets the display matrix of the first track, as a phone does, to a clockwise rotation. */
export function setVideoRotation(video: Buffer, degrees: number): Buffer {
  const rotatedVideo = Buffer.from(video);
  const matrixOffset = video.lastIndexOf('tkhd') + 44;
  const cosine = Math.round(Math.cos((degrees * Math.PI) / 180));
  const sine = Math.round(Math.sin((degrees * Math.PI) / 180));
  for (const [index, value] of [cosine, sine, 0, -sine, cosine].entries()) {
    rotatedVideo.writeInt32BE(value * 2 ** 16, matrixOffset + index * 4);
  }
  return rotatedVideo;
}
