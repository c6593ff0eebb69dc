import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { memoize } from 'es-toolkit';

import { INSTRUMENTS } from './instruments';
import type { Note } from './score';

export const SAMPLE_RATE = 44_100;
export const CHANNEL_COUNT = 2;

function renderNote(note: Note, beatSec: number): Float32Array {
  const { getSample, releaseSec } = INSTRUMENTS[note.instrument];
  const frequency = 440 * 2 ** ((note.pitch - 69) / 12);
  const durationSec = note.beatCount * beatSec + releaseSec;
  const samples = new Float32Array(Math.floor(durationSec * SAMPLE_RATE));
  for (let index = 0; index < samples.length; index++) {
    const time = index / SAMPLE_RATE;
    samples[index] = getSample(time, frequency) * Math.min(1, (durationSec - time) / releaseSec);
  }
  return samples;
}

function mixNote(output: Float32Array, samples: Float32Array, { gain, pan = 0 }: Note) {
  const leftGain = gain * Math.sqrt(1 - pan);
  const rightGain = gain * Math.sqrt(1 + pan);
  const sampleCount = Math.min(samples.length, output.length / CHANNEL_COUNT);
  for (let index = 0; index < sampleCount; index++) {
    const sample = samples[index] ?? 0;
    output[2 * index] = (output[2 * index] ?? 0) + leftGain * sample;
    output[2 * index + 1] = (output[2 * index + 1] ?? 0) + rightGain * sample;
  }
}

/** Resolves to interleaved stereo samples that last `beatCount` beats of `beatSec` seconds. */
export async function renderScore(
  notes: Note[],
  beatCount: number,
  beatSec: number,
): Promise<Float32Array> {
  const getOffset = (beat: number) => Math.round(beat * beatSec * SAMPLE_RATE) * CHANNEL_COUNT;
  const getNoteSamples = memoize((note: Note) => renderNote(note, beatSec), {
    getCacheKey: (note: Note) => `${note.instrument}:${note.pitch}:${note.beatCount}`,
  });
  const output = new Float32Array(getOffset(beatCount));
  for (const note of notes) {
    mixNote(output.subarray(getOffset(note.startBeat)), getNoteSamples(note), note);
    await yieldToEventLoop();
  }
  return output;
}
