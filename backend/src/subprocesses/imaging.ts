import { availableParallelism } from 'node:os';

import pLimit from 'p-limit';
import sharp from 'sharp';

import { sampleAnimation } from '../integrations/imaging/animation-sampling';
import { createFailureReply, type ImagingCall } from '../integrations/imaging/imaging-messages';
import { renderImage, renderPhoto } from '../integrations/imaging/photo-rendering';
import { inspectPhoto } from '../integrations/imaging/photo-source';
import { serveRequests } from '../integrations/subprocess/subprocess-server';

/** More photos at once would only take more memory. */
const limitToCoreCount = pLimit(availableParallelism());

function runCall(call: ImagingCall): Promise<unknown> {
  switch (call.operation) {
    case 'inspectPhoto':
      return inspectPhoto(call.filePath);
    case 'renderPhoto':
      return limitToCoreCount(renderPhoto, call.filePath);
    case 'renderImage':
      return limitToCoreCount(renderImage, call.filePath, call.size);
    case 'sampleAnimation':
      return limitToCoreCount(sampleAnimation, call.filePath);
  }
}

// One photo per core has three times the throughput of one photo on all cores.
sharp.concurrency(1);
sharp.cache(false);

serveRequests((call: ImagingCall) =>
  runCall(call).then((result) => ({ result }), createFailureReply),
);
