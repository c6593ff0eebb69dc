const QUICKTIME_EPOCH = Date.UTC(1904, 0, 1);
const FLAGS = Buffer.alloc(8);

function createBox(type: string, ...contents: Buffer[]): Buffer {
  const box = Buffer.concat([Buffer.from(`size${type}`), ...contents]);
  box.writeUInt32BE(box.length);
  return box;
}

function createModelBox(model: string): Buffer {
  const keys = createBox(
    'keys',
    FLAGS,
    createBox('mdta', Buffer.from('com.apple.quicktime.model')),
  );
  // An item's type is the 1-based index of its key.
  const item = createBox('\0\0\0\x01', createBox('data', FLAGS, Buffer.from(model)));
  return createBox('meta', keys, createBox('ilst', item));
}

/** A QuickTime file without tracks, whose metadata follows its media data, as a camera's does. */
export function createMovie({ capturedAt = 0, model }: { capturedAt?: number; model?: string }) {
  const header = Buffer.alloc(100);
  header.writeUInt32BE((capturedAt - QUICKTIME_EPOCH) / 1000, 4);
  const metadataBoxes = model === undefined ? [] : [createModelBox(model)];
  return Buffer.concat([
    createBox('mdat', Buffer.alloc(5000)),
    createBox('moov', createBox('mvhd', header), ...metadataBoxes),
  ]);
}
