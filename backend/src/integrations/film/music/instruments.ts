const NOISE_PARTIAL_COUNT = 64;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

interface Instrument {
  /** Returns the sample at `time` seconds into a note. */
  getSample: (time: number, frequency: number) => number;
  /** How long the note sounds after its duration. */
  releaseSec: number;
}

function getSine(frequency: number, time: number, phase = 0): number {
  return Math.sin(2 * Math.PI * frequency * time + phase);
}

function getEnvelope(time: number, attackSec: number, decayRate: number): number {
  return Math.min(1, time / attackSec) * Math.exp(-decayRate * time);
}

/** Deterministic band-limited noise: sines whose frequencies are spread by the golden ratio. */
function getNoise(time: number, minFrequency: number, maxFrequency: number): number {
  let total = 0;
  for (let index = 0; index < NOISE_PARTIAL_COUNT; index++) {
    const fraction = (index * index * GOLDEN_RATIO) % 1;
    total += getSine(minFrequency + fraction * (maxFrequency - minFrequency), time, index ** 3);
  }
  return total / Math.sqrt(NOISE_PARTIAL_COUNT);
}

export const INSTRUMENTS = {
  /** Two detuned oscillators and a soft octave. */
  pad: {
    releaseSec: 0.5,
    getSample: (time, frequency) =>
      getEnvelope(time, 0.35, 0.15) *
      (getSine(frequency * 0.998, time) +
        0.6 * getSine(frequency * 1.003, time) +
        0.25 * getSine(frequency * 2, time)),
  },
  /** The harmonics keep it audible on a phone's speaker. */
  bass: {
    releaseSec: 0.08,
    getSample: (time, frequency) =>
      getEnvelope(time, 0.012, 1.2) *
      (getSine(frequency, time) +
        0.45 * getSine(frequency * 2, time) +
        0.2 * Math.exp(-4 * time) * getSine(frequency * 3, time)),
  },
  /** An electric piano: frequency modulation whose brightness decays. */
  keys: {
    releaseSec: 0.4,
    getSample: (time, frequency) =>
      getEnvelope(time, 0.004, 3.5) *
      getSine(frequency, time, 1.3 * Math.exp(-7 * time) * getSine(frequency, time)),
  },
  /** A vibraphone: a fundamental and a short-lived fourth harmonic. */
  bell: {
    releaseSec: 0.6,
    getSample: (time, frequency) =>
      getEnvelope(time, 0.003, 1.8) *
      (getSine(frequency, time) + 0.22 * Math.exp(-9 * time) * getSine(frequency * 4, time)),
  },
  /** A sine whose pitch falls to 52 Hz. */
  kick: {
    releaseSec: 0.1,
    getSample: (time) =>
      getEnvelope(time, 0.002, 14) * getSine(52, time, 18 * (1 - Math.exp(-35 * time))),
  },
  snap: {
    releaseSec: 0.02,
    getSample: (time) => getEnvelope(time, 0.001, 45) * getNoise(time, 900, 3200),
  },
  shaker: {
    releaseSec: 0.02,
    getSample: (time) => getEnvelope(time, 0.012, 50) * getNoise(time, 5000, 10_000),
  },
} satisfies Record<string, Instrument>;

export type InstrumentName = keyof typeof INSTRUMENTS;
