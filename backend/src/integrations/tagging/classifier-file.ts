import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const CLASSIFIER_FILE_NAME = 'mobilenet_v2_1.0_224_quant.tflite';

/** The vocabulary's class indices and thresholds hold for this file only. */
const CLASSIFIER_SHA256 = '7aad0c74c5e3c06e5eb3c827e13304fdd68a83da6087d92ee169c24ff9fd4776';

export function getClassifierPath(directory: string): string {
  return path.resolve(directory, CLASSIFIER_FILE_NAME);
}

export function hasClassifierFile(directory: string): boolean {
  try {
    return hash('sha256', readFileSync(getClassifierPath(directory))) === CLASSIFIER_SHA256;
  } catch {
    return false;
  }
}
