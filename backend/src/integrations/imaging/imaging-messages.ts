import {
  DecoderInterruptedError,
  UndecodableMediaError,
  type UndecodableReason,
} from '../undecodable-media-error';
import type { TargetSize } from './imaging';

export type ImagingCall =
  | { operation: 'inspectPhoto' | 'renderPhoto' | 'sampleAnimation'; filePath: string }
  | { operation: 'renderImage'; filePath: string; size: TargetSize };

/** An error loses its class between processes, so a decoding failure is sent as a value. */
export type ImagingReply =
  { result: unknown } | { failure: UndecodableReason | 'interrupted'; cause: unknown };

export function createFailureReply(error: unknown): ImagingReply {
  if (error instanceof UndecodableMediaError) return { failure: error.reason, cause: error.cause };
  if (error instanceof DecoderInterruptedError) return { failure: 'interrupted', cause: error };
  throw error;
}

export function getReplyResult(reply: ImagingReply): unknown {
  if ('result' in reply) return reply.result;
  const { failure, cause } = reply;
  if (failure === 'interrupted') throw new DecoderInterruptedError({ cause });
  throw new UndecodableMediaError(failure, { cause });
}
