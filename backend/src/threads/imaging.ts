import { getPriority, setPriority } from 'node:os';

import sharp from 'sharp';

import {
  serializeError,
  type ImagingCall,
  type ImagingReply,
  type ImagingRequest,
} from '../integrations/imaging/imaging-messages';
import { renderImage, renderPhoto } from '../integrations/imaging/photo-rendering';
import { inspectPhoto } from '../integrations/imaging/photo-source';

/** Below requests, and above video and recap encoding. */
const NICE_VALUE = 5;

function runCall(call: ImagingCall): Promise<unknown> {
  switch (call.operation) {
    case 'inspectPhoto':
      return inspectPhoto(call.filePath);
    case 'renderPhoto':
      return renderPhoto(call.filePath);
    case 'renderImage':
      return renderImage(call.filePath, call.size);
  }
}

function sendReply(reply: ImagingReply) {
  process.send?.(reply);
}

setPriority(Math.max(getPriority(), NICE_VALUE));
// One photo per core has three times the throughput of one photo on all cores.
sharp.concurrency(1);
sharp.cache(false);

process.on('message', ({ id, ...call }: ImagingRequest) => {
  runCall(call).then(
    (result) => sendReply({ id, result }),
    (error) => sendReply({ id, error: serializeError(error) }),
  );
});
// process.exit() would wait for the decoders that are still running.
for (const eventName of ['disconnect', 'error']) {
  process.on(eventName, () => process.kill(process.pid, 'SIGKILL'));
}
