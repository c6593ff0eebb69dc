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

/** Every score uses the same few notes, so each is rendered once per process. */
const getNoteSamples = memoize(
  ({ note, beatSec }: { note: Note; beatSec: number }) => renderNote(note, beatSec),
  {
    getCacheKey: ({ note, beatSec }) =>
      `${note.instrument}:${note.pitch}:${note.beatCount * beatSec}`,
  },
);

/** Yields interleaved 32-bit float stereo samples, one beat of `beatSec` seconds at a time. */
export function* renderScore(
  notes: Note[],
  beatCount: number,
  beatSec: number,
): Generator<Uint8Array> {
  const samplesPerBeat = Math.round(beatSec * SAMPLE_RATE);
  for (let beat = 0; beat < beatCount; beat++) {
    const output = new Float32Array(samplesPerBeat * CHANNEL_COUNT);
    for (const note of notes.filter(({ startBeat }) => startBeat < beat + 1)) {
      // Negative for a note that started in an earlier beat.
      const offset = Math.round((note.startBeat - beat) * samplesPerBeat);
      const samples = getNoteSamples({ note, beatSec }).subarray(Math.max(0, -offset));
      mixNote(output.subarray(Math.max(0, offset) * CHANNEL_COUNT), samples, note);
    }
    yield new Uint8Array(output.buffer);
  }
}
