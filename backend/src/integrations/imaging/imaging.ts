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
  preview: Uint8Array;
  thumbnail: Uint8Array;
  /** Base64. */
  thumbhash: string;
  moderationPixels: Uint8Array;
}

/** Decodes every supported photo format. Other content is rejected with UndecodableMediaError. */
export interface Imaging {
  renderPhoto: (filePath: string) => Promise<RenderedPhoto>;
  renderImage: (filePath: string, size: TargetSize) => Promise<RenderedImage>;
  close: () => Promise<void>;
}
