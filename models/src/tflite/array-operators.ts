import {
  applyOperator,
  countElements,
  createConstant,
  type Tensor,
  type TensorType,
} from './graph';

const ELEMENTWISE_OPERATORS = {
  add: { code: 0, optionsType: 11 },
  multiply: { code: 18, optionsType: 21 },
  subtract: { code: 41, optionsType: 28 },
  divide: { code: 42, optionsType: 29 },
  maximum: { code: 55, optionsType: 39 },
  minimum: { code: 57, optionsType: 39 },
};
const OPERATOR_CODES = { floor: 8, gather: 36, cast: 53 };
const GATHER_OPTIONS_TYPE = 23;

/** Combines two operands, broadcasting the smaller to the shape of the larger. */
export function applyElementwise(
  name: keyof typeof ELEMENTWISE_OPERATORS,
  left: Tensor,
  operand: Tensor | number,
): Tensor {
  const { code, optionsType } = ELEMENTWISE_OPERATORS[name];
  const right = typeof operand === 'number' ? createConstant(Float32Array.of(operand)) : operand;
  return applyOperator(
    { code, inputs: [left, right], options: { type: optionsType, fields: [] } },
    countElements(left.shape) >= countElements(right.shape) ? left.shape : right.shape,
  );
}

export function applyFloor(input: Tensor): Tensor {
  return applyOperator({ code: OPERATOR_CODES.floor, inputs: [input] }, input.shape);
}

export function applyCast(input: Tensor, type: TensorType): Tensor {
  return applyOperator({ code: OPERATOR_CODES.cast, inputs: [input] }, input.shape, type);
}

/** Selects the slices of `input` at `indices` along `axis`. */
export function applyGather(input: Tensor, indices: Tensor, axis = 0): Tensor {
  return applyOperator(
    {
      code: OPERATOR_CODES.gather,
      inputs: [input, indices],
      options: { type: GATHER_OPTIONS_TYPE, fields: [['int32', axis]] },
    },
    input.shape.toSpliced(axis, 1, ...indices.shape),
    input.type,
  );
}
