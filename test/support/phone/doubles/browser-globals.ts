// The parts of a browser that the simulator's stand-ins use.
import { IDBFactory, IDBKeyRange } from 'fake-indexeddb';

import {
  createSolidPixels,
  createRedImage,
  decodeSolidImage,
  type SolidImage,
} from './solid-image';

class OffscreenCanvas {
  private color: SolidImage['color'] = {};

  constructor(
    readonly width: number,
    readonly height: number,
  ) {}
  getContext() {
    return {
      canvas: this,
      fillRect() {},
      drawImage: (image: SolidImage) => (this.color = image.color),
      getImageData: (_x: number, _y: number, width: number, height: number) => ({
        data: createSolidPixels({ width, height, color: this.color }, 'RGBA'),
      }),
    };
  }
  async convertToBlob({ type }: { type: string }) {
    return new Blob([await createRedImage(this.width, this.height).toBuffer()], { type });
  }
}

async function createImageBitmap(blob: Blob) {
  const image = await decodeSolidImage(await blob.arrayBuffer(), { autoOrient: true });
  return { ...image, close() {} };
}

class FileInput extends EventTarget {
  constructor(readonly files: File[]) {
    super();
  }
  click() {
    this.dispatchEvent(new Event(this.files.length > 0 ? 'change' : 'cancel'));
  }
  remove() {}
}

/** `getSelection` gives the files that the user selects in a file dialog. */
export function createBrowserGlobals(getSelection: () => File[]) {
  return {
    createImageBitmap,
    document: { createElement: () => new FileInput(getSelection()), body: { append() {} } },
    IDBKeyRange,
    indexedDB: new IDBFactory(),
    isSecureContext: true,
    location: new URL('https://simulator.example.com/'),
    navigator: { storage: { estimate: async () => ({ usage: 0, quota: 1024 ** 3 }) } },
    OffscreenCanvas,
  };
}
