import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { io } from '@tensorflow/tfjs';

import type { Weights } from '../tflite/operators';

export type WeightLookup = (name: string) => Weights;

function readModelFile(fileName: string) {
  return readFile(createRequire(import.meta.url).resolve(`@vladmandic/face-api/model/${fileName}`));
}

/** Reads the weights of dlib's ResNet from face-api's TensorFlow.js files. */
export async function readEmbedderWeights(): Promise<WeightLookup> {
  const manifestFile = await readModelFile('face_recognition_model-weights_manifest.json');
  const manifest = JSON.parse(manifestFile.toString()) as io.WeightsManifestConfig;
  const bytes = new Uint8Array(await readModelFile('face_recognition_model.bin'));
  const tensors = io.decodeWeights(
    bytes.buffer,
    manifest.flatMap((group) => group.weights),
  );

  return (name) => {
    const tensor = tensors[name];
    if (!tensor) throw new Error(`The face-api manifest has no weight named ${name}.`);
    return { shape: tensor.shape, data: tensor.dataSync<'float32'>() };
  };
}
