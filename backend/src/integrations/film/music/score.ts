import { range } from 'es-toolkit';

import { BEATS_PER_BAR, CLOSING_BEAT_COUNT, OPENING_BEAT_COUNT } from '../scenes';
import type { InstrumentName } from './instruments';

export interface Note {
  instrument: InstrumentName;
  /** A MIDI note number; percussion ignores it. */
  pitch: number;
  startBeat: number;
  beatCount: number;
  gain: number;
  /** From -1 (left) to 1 (right). */
  pan?: number;
}

interface Bar {
  bass: number;
  chord: [number, number, number, number];
  /** One pitch every `MELODY_STEP_BEATS`. */
  melody: number[];
}

const TONIC_BAR: Bar = { bass: 38, chord: [57, 62, 66, 69], melody: [78, 81, 78] };
const SUBDOMINANT_BAR: Bar = { bass: 43, chord: [55, 62, 66, 71], melody: [83, 81, 78] };
const DOMINANT_BAR: Bar = { bass: 45, chord: [57, 61, 64, 69], melody: [76, 73] };

/** D, A, Bm7, Gmaj7, D/F#, G, Em7, A. */
const PROGRESSION: Bar[] = [
  TONIC_BAR,
  { bass: 45, chord: [57, 61, 64, 71], melody: [76, 73, 76] },
  { bass: 47, chord: [59, 62, 66, 69], melody: [74, 78, 81] },
  SUBDOMINANT_BAR,
  { bass: 42, chord: [57, 62, 66, 69], melody: [81, 78, 74] },
  { bass: 43, chord: [59, 62, 67, 71], melody: [79, 83, 79] },
  { bass: 40, chord: [59, 62, 67, 71], melody: [76, 79, 74] },
  DOMINANT_BAR,
];
const MELODY_STEP_BEATS = 1.5;

function createPad({ chord }: Bar, beatCount: number): Note[] {
  return chord.map((pitch, index) => {
    const pan = index % 2 === 0 ? -0.5 : 0.5;
    return { instrument: 'pad', pitch, startBeat: 0, beatCount, gain: 0.032, pan };
  });
}

function createArpeggio({ chord }: Bar, beatCount: number): Note[] {
  const [first, second, third, fourth] = chord;
  const pattern = [first, third, fourth, second + 12, fourth, third, second, third];
  return [...pattern, ...pattern].slice(0, 2 * beatCount).map((pitch, index) => ({
    instrument: 'keys',
    pitch,
    startBeat: index / 2,
    beatCount: 0.75,
    gain: (index % pattern.length) % 3 === 0 ? 0.16 : 0.11,
    pan: (pitch - third) / 16,
  }));
}

function createBassLine({ bass: pitch }: Bar): Note[] {
  return [
    { instrument: 'bass', pitch, startBeat: 0, beatCount: 1.35, gain: 0.2 },
    { instrument: 'bass', pitch, startBeat: 1.5, beatCount: 1.35, gain: 0.16 },
    { instrument: 'bass', pitch, startBeat: 3, beatCount: 0.85, gain: 0.14 },
  ];
}

function createMelody({ melody }: Bar): Note[] {
  return melody.map((pitch, index) => {
    return {
      instrument: 'bell',
      pitch,
      startBeat: index * MELODY_STEP_BEATS,
      beatCount: 1,
      gain: 0.13,
    };
  });
}

function createHits(instrument: InstrumentName, startBeats: number[], gain: number): Note[] {
  return startBeats.map((startBeat) => ({ instrument, pitch: 0, startBeat, beatCount: 0.2, gain }));
}

/** Instruments join one after another, and the drums rest for four bars in every sixteen. */
function arrangeBar(bar: Bar, barIndex: number): Note[] {
  const hasDrums = barIndex < 16 ? barIndex >= 2 : barIndex % 16 >= 4;
  return [
    ...createPad(bar, BEATS_PER_BAR),
    ...createArpeggio(bar, BEATS_PER_BAR),
    ...createBassLine(bar),
    ...createHits('shaker', [0.5, 1.5, 2.5, 3.5], 0.03),
    ...(hasDrums ? [...createHits('kick', [0, 2], 0.28), ...createHits('snap', [1, 3], 0.1)] : []),
    ...(barIndex >= 4 ? createMelody(bar) : []),
  ];
}

function arrangeClosingChord(): Note[] {
  const rolledChord = [...TONIC_BAR.chord, 74].map((pitch, index): Note => ({
    instrument: 'bell',
    pitch,
    startBeat: index / 8,
    beatCount: 4,
    gain: 0.09,
  }));
  return [
    ...createPad(TONIC_BAR, CLOSING_BEAT_COUNT),
    ...rolledChord,
    { instrument: 'bass', pitch: TONIC_BAR.bass, startBeat: 0, beatCount: 4, gain: 0.2 },
  ];
}

function delayNotes(notes: Note[], beatCount: number): Note[] {
  return notes.map((note) => ({ ...note, startBeat: note.startBeat + beatCount }));
}

/** Composes a piece in D major whose cadence resolves on the end plate, whatever the length. */
export function composeScore(beatCount: number): Note[] {
  const closingBeat = beatCount - CLOSING_BEAT_COUNT;
  const barStartBeats = range(OPENING_BEAT_COUNT, closingBeat, BEATS_PER_BAR);
  const barNotes = barStartBeats.flatMap((startBeat, index) => {
    const isLastBar = index === barStartBeats.length - 1;
    const bar = isLastBar ? DOMINANT_BAR : (PROGRESSION[index % PROGRESSION.length] ?? TONIC_BAR);
    return delayNotes(arrangeBar(bar, index), startBeat);
  });
  return [
    ...createPad(SUBDOMINANT_BAR, OPENING_BEAT_COUNT),
    ...createArpeggio(SUBDOMINANT_BAR, OPENING_BEAT_COUNT),
    ...barNotes,
    ...delayNotes(arrangeClosingChord(), closingBeat),
  ];
}
