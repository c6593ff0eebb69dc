/** What the face models and the app's pipeline must agree on. The app imports this module. */

export const FACE_MODEL_FILE_NAMES = {
  detectorSampler: 'face-detector-sampler.tflite',
  detector: 'face-detector.tflite',
  embedderSampler: 'face-embedder-sampler.tflite',
  embedder: 'face-embedder.tflite',
} as const;

export type FaceModelName = keyof typeof FACE_MODEL_FILE_NAMES;

export const DETECTOR_INPUT_SIZE = 192;
export const EMBEDDER_INPUT_SIZE = 150;
export const EMBEDDING_LENGTH = 128;

/** The longest image side, in pixels, that fits the samplers' fixed-size input. */
export const MAX_IMAGE_SIZE = 1600;
export const BYTES_PER_PIXEL = 4;
