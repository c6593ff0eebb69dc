export interface ImageLabels {
  hashtags: string[];
  personCount: number;
}

export interface Tagger {
  /** `preview` is an item's encoded preview or poster. */
  labelImage: (preview: Uint8Array) => Promise<ImageLabels>;
  close: () => Promise<void>;
}
