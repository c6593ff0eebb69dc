import { createRequire } from 'node:module';
import path from 'node:path';

import { EMBEDDER_INPUT_SIZE, EMBEDDING_LENGTH } from '@everyroll/models/faces/specification';
import * as tf from '@tensorflow/tfjs';
import * as faceApi from '@vladmandic/face-api/dist/face-api.node-wasm.js';
import { expect, test } from 'vitest';

import { createNodeModelRunner } from '../support/faces/node-face-device';

// This backend cannot load at the same time as LiteRT, whose loader sets a worker's globals.
await tf.setBackend('wasm');

async function computeReferenceEmbedding(pixels: Float32Array): Promise<number[]> {
  const modelDirectory = path.dirname(
    createRequire(import.meta.url).resolve('@vladmandic/face-api/model/face_recognition_model.bin'),
  );
  const network = new faceApi.FaceRecognitionNet();
  await network.loadFromDisk(modelDirectory);
  const input = faceApi.tf.tensor3d(pixels, [EMBEDDER_INPUT_SIZE, EMBEDDER_INPUT_SIZE, 3]);
  return [...(await (await network.forward(input)).data())];
}

test("the converted embedder returns face-api's own descriptor", async () => {
  const pixels = Float32Array.from({ length: EMBEDDER_INPUT_SIZE ** 2 * 3 }, (_, index) =>
    Math.round(
      128 + 70 * Math.sin(index / 2311) + 50 * Math.sin((index % 450) / (9 + (index % 3))),
    ),
  );

  const [[embedding], expectedEmbedding] = await Promise.all([
    createNodeModelRunner()('embedder', [pixels]),
    computeReferenceEmbedding(pixels),
  ]);

  expect(expectedEmbedding).toHaveLength(EMBEDDING_LENGTH);
  expect([...(embedding ?? [])]).toEqual(
    expectedEmbedding.map((value) => expect.closeTo(value, 4)),
  );
});
