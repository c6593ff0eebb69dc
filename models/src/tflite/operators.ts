import { applyOperator, createConstant, type OptionField, type Tensor } from './graph';

const OPERATOR_CODES = { add: 0, average: 1, convolution: 3, max: 17, reshape: 22, pad: 34 };
const OPTION_TYPES = { convolution: 1, pooling: 5, add: 11 };
const PADDING_CODES = { same: 0, valid: 1 };
const ACTIVATION_CODES = { none: 0, relu: 1 };

type Padding = keyof typeof PADDING_CODES;
export type Activation = keyof typeof ACTIVATION_CODES;

export interface Weights {
  shape: readonly number[];
  data: Float32Array;
}

interface WindowOptions {
  stride: number;
  padding: Padding;
}

/** Returns the NHWC shape that results from sliding a square window over `input`. */
function getWindowedShape(
  input: Tensor,
  { size, stride, padding }: WindowOptions & { size: number },
  channelCount = input.shape[3] ?? 0,
): number[] {
  const [batchSize = 1, height = 0, width = 0] = input.shape;
  const margin = padding === 'valid' ? size - 1 : 0;
  const getLength = (length: number) => Math.ceil((length - margin) / stride);
  return [batchSize, getLength(height), getLength(width), channelCount];
}

/** Returns the leading fields that all convolution and pooling options share. */
function getWindowFields({ stride, padding }: WindowOptions): OptionField[] {
  return [
    ['int8', PADDING_CODES[padding]],
    ['int32', stride],
    ['int32', stride],
  ];
}

/** Reorders a filter from TensorFlow's HWIO layout to TensorFlow Lite's OHWI. */
function createFilterConstant({ shape, data }: Weights): Tensor {
  const [height = 0, width = 0, inputCount = 0, outputCount = 0] = shape;
  const kernelLength = height * width * inputCount;
  const reordered = new Float32Array(data.length);
  data.forEach((value, index) => {
    reordered[(index % outputCount) * kernelLength + Math.floor(index / outputCount)] = value;
  });
  return createConstant(reordered, [outputCount, height, width, inputCount]);
}

interface ConvolutionOptions extends Partial<WindowOptions> {
  /** Square, in HWIO layout. */
  filter: Weights;
  bias?: Float32Array;
  activation?: Activation;
}

export function applyConvolution(
  input: Tensor,
  { filter, bias, stride = 1, padding = 'same', activation = 'none' }: ConvolutionOptions,
): Tensor {
  const [size = 0, , , outputCount = 0] = filter.shape;
  return applyOperator(
    {
      code: OPERATOR_CODES.convolution,
      inputs: [
        input,
        createFilterConstant(filter),
        createConstant(bias ?? new Float32Array(outputCount)),
      ],
      options: {
        type: OPTION_TYPES.convolution,
        fields: [...getWindowFields({ stride, padding }), ['int8', ACTIVATION_CODES[activation]]],
      },
    },
    getWindowedShape(input, { size, stride, padding }, outputCount),
  );
}

export function applyPooling(
  input: Tensor,
  options: WindowOptions & { kind: 'average' | 'max'; size: number },
): Tensor {
  return applyOperator(
    {
      code: OPERATOR_CODES[options.kind],
      inputs: [input],
      options: {
        type: OPTION_TYPES.pooling,
        fields: [...getWindowFields(options), ['int32', options.size], ['int32', options.size]],
      },
    },
    getWindowedShape(input, options),
  );
}

/** Adds `right` to `left`, broadcasting `right` to the shape of `left`. */
export function applyAddition(
  left: Tensor,
  right: Tensor,
  activation: Activation = 'none',
): Tensor {
  return applyOperator(
    {
      code: OPERATOR_CODES.add,
      inputs: [left, right],
      options: { type: OPTION_TYPES.add, fields: [['int8', ACTIVATION_CODES[activation]]] },
    },
    left.shape,
  );
}

/** Pads each axis of `input` with zeros. */
export function applyPadding(
  input: Tensor,
  paddings: readonly (readonly [before: number, after: number])[],
): Tensor {
  return applyOperator(
    {
      code: OPERATOR_CODES.pad,
      inputs: [input, createConstant(Int32Array.from(paddings.flat()), [paddings.length, 2])],
    },
    paddings.map(([before, after], axis) => before + (input.shape[axis] ?? 0) + after),
  );
}

export function applyReshape(input: Tensor, shape: readonly number[]): Tensor {
  return applyOperator(
    { code: OPERATOR_CODES.reshape, inputs: [input, createConstant(Int32Array.from(shape))] },
    shape,
    input.type,
  );
}
