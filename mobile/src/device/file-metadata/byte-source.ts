/** The part of `Blob` that metadata readers need. `slice` is lazy: it reads no bytes. */
export interface ByteSource {
  size: number;
  slice: (start: number, end?: number) => ByteSource;
  arrayBuffer: () => Promise<ArrayBuffer>;
  text: () => Promise<string>;
}
