import {
  DecoderInterruptedError,
  UndecodableMediaError,
  type UndecodableReason,
} from '../undecodable-media-error';
import type { TargetSize } from './imaging';

export type ImagingCall =
  | { operation: 'inspectPhoto' | 'renderPhoto'; filePath: string }
  | { operation: 'renderImage'; filePath: string; size: TargetSize };

export type ImagingRequest = ImagingCall & { id: number };

/** An error loses its class and properties on its way between processes. */
interface SerializedError {
  cause: unknown;
  reason?: UndecodableReason | 'interrupted';
}

export type ImagingReply = { id: number } & ({ result: unknown } | { error: SerializedError });

export function serializeError(cause: unknown): SerializedError {
  if (cause instanceof UndecodableMediaError) return { cause, reason: cause.reason };
  return cause instanceof DecoderInterruptedError ? { cause, reason: 'interrupted' } : { cause };
}

export function deserializeError({ cause, reason }: SerializedError): Error {
  if (reason === 'interrupted') return new DecoderInterruptedError('Imaging failed', { cause });
  if (reason) return new UndecodableMediaError(reason, { cause });
  return new Error('Imaging failed', { cause });
}
