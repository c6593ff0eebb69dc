import { applyCast, applyElementwise, applyFloor, applyGather } from '../tflite/array-operators';
import { createConstant, createInput, type Tensor } from '../tflite/graph';
import { applyReshape } from '../tflite/operators';
import { serializeModel } from '../tflite/serializer';
import { BYTES_PER_PIXEL, MAX_IMAGE_SIZE } from './specification';

function getElement(vector: Tensor, index: number): Tensor {
  return applyGather(vector, createConstant(Int32Array.of(index)));
}

function multiplyAdd(input: Tensor, factor: Tensor | number, addend: Tensor | number): Tensor {
  return applyElementwise('add', applyElementwise('multiply', input, factor), addend);
}

function interpolateLinearly(start: Tensor, end: Tensor, weight: Tensor): Tensor {
  return multiplyAdd(applyElementwise('subtract', end, start), weight, start);
}

/** Returns the two pixel coordinates around each position, and the weight of the second. */
function getTaps(positions: Tensor, axisLength: Tensor, tapSpacing: Tensor) {
  const centerOffset = multiplyAdd(tapSpacing, 0.5, -0.5);
  const first = applyFloor(applyElementwise('subtract', positions, centerOffset));
  const lastIndex = applyElementwise('subtract', axisLength, 1);
  const clampToImage = (taps: Tensor) =>
    applyElementwise('minimum', applyElementwise('maximum', taps, 0), lastIndex);
  return {
    first: clampToImage(first),
    second: clampToImage(applyElementwise('add', first, tapSpacing)),
    weight: applyElementwise('divide', applyElementwise('subtract', positions, first), tapSpacing),
  };
}

/**
 * Builds a graph without weights that crops, rotates, resizes and normalises an image, so that this
 * work runs natively and with the same result on every platform. Its inputs are:
 *
 * 1. `pixels`: the image's rows, followed by arbitrary padding.
 * 2. `channelOffsets`: the byte offsets of red, green and blue within a pixel.
 * 3. `imageSize`: width and height.
 * 4. `transform`: the row-major 2x3 matrix from output (column, row) to image (x, y).
 * 5. `tapSpacing`: the distance between interpolated pixels; above 1 it reduces aliasing.
 *
 * Its output is `size` x `size` RGB pixels, each value being `byte * scale + offset`.
 */
export function buildSampler(options: { size: number; scale: number; offset: number }): Uint8Array {
  const { size, scale, offset } = options;
  const pixels = createInput([MAX_IMAGE_SIZE ** 2, BYTES_PER_PIXEL], 'uint8');
  const channelOffsets = createInput([3], 'int32');
  const imageSize = createInput([2]);
  const transform = createInput([6]);
  const tapSpacing = createInput([1]);

  const createGrid = (getValue: (index: number) => number) =>
    createConstant(Float32Array.from({ length: size ** 2 }, (_, index) => getValue(index)));
  const columns = createGrid((index) => index % size);
  const rows = createGrid((index) => Math.floor(index / size));

  function getAxisTaps(axis: number) {
    const getCoefficient = (index: number) => getElement(transform, axis * 3 + index);
    const rowStarts = multiplyAdd(rows, getCoefficient(1), getCoefficient(2));
    const positions = multiplyAdd(columns, getCoefficient(0), rowStarts);
    const taps = getTaps(positions, getElement(imageSize, axis), tapSpacing);
    // One weight applies to all channels of its pixel.
    return { ...taps, weight: applyReshape(taps.weight, [size ** 2, 1]) };
  }
  const xTaps = getAxisTaps(0);
  const yTaps = getAxisTaps(1);

  function sampleRow(y: Tensor): Tensor {
    const rowStarts = applyElementwise('multiply', y, getElement(imageSize, 0));
    const readPixels = (x: Tensor) => {
      const indices = applyCast(applyElementwise('add', rowStarts, x), 'int32');
      return applyCast(applyGather(pixels, indices), 'float32');
    };
    return interpolateLinearly(readPixels(xTaps.first), readPixels(xTaps.second), xTaps.weight);
  }

  const samples = interpolateLinearly(
    sampleRow(yTaps.first),
    sampleRow(yTaps.second),
    yTaps.weight,
  );
  const output = multiplyAdd(applyGather(samples, channelOffsets, 1), scale, offset);
  return serializeModel([pixels, channelOffsets, imageSize, transform, tapSpacing], [output]);
}
