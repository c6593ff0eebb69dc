export interface Size {
  width: number;
  height: number;
}

export interface TargetSize extends Size {
  /** `cover` crops to the size's proportions, and `inside` keeps the whole picture. */
  fit: 'cover' | 'inside';
}

export interface RenderedImage {
  /** An upright sRGB JPEG without metadata. */
  jpeg: Uint8Array;
  /** The input of `Moderator.classifyImage`. */
  moderationPixels: Uint8Array;
}

export interface RenderedPhoto {
  /** An upright JPEG whose only metadata is its ICC profile. */
  preview: Uint8Array;
  thumbnail: Uint8Array;
  /** Base64. */
  thumbhash: string;
  moderationPixels: Uint8Array;
}

/** Takes any supported photo format, and rejects other content with UndecodableMediaError. */
export interface Imaging {
  /** Checks the file's structure without decoding it, and resolves to the size as displayed. */
  inspectPhoto: (filePath: string) => Promise<Size>;
  renderPhoto: (filePath: string) => Promise<RenderedPhoto>;
  renderImage: (filePath: string, size: TargetSize) => Promise<RenderedImage>;
  /** Resolves to the moderation pixels of frames of a GIF or WebP; none for a still picture. */
  sampleAnimation: (filePath: string) => Promise<Uint8Array[]>;
  close: () => Promise<void>;
}

/** Scales `size` down, never up, until neither edge exceeds `maxEdge`. */
export function fitInside({ width, height }: Size, maxEdge: number): Size {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
