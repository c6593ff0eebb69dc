import { io, type NamedTensorMap } from '@tensorflow/tfjs';

interface AttributeValue {
  /** Base64. */
  s?: string;
  f?: number;
  list?: { i?: string[]; s?: string[] };
}

interface NodeDefinition {
  name: string;
  op: string;
  input?: string[];
  attr?: Record<string, AttributeValue>;
}

/** A node of a TensorFlow.js graph model. */
export interface SourceNode {
  name: string;
  operator: string;
  inputCount: number;
  getInput: (index: number) => SourceNode;
  /** The tensor of a `Const` node. */
  getConstant: () => { values: number[]; shape: number[] };
  getFloatAttribute: (name: string) => number;
  getIntegersAttribute: (name: string) => number[];
  getStringAttribute: (name: string) => string;
  getStringsAttribute: (name: string) => string[];
}

function requireValue<T>(value: T | undefined, description: string): T {
  if (value === undefined) throw new Error(`The source graph has no ${description}`);
  return value;
}

/** Returns a function that looks up the model's nodes by name. */
export function readGraphModel(
  modelJson: io.ModelJSON,
  weightBytes: Uint8Array,
): (name: string) => SourceNode {
  const definitions = (modelJson.modelTopology as { node: NodeDefinition[] }).node;
  const weights: NamedTensorMap = io.decodeWeights(
    new Uint8Array(weightBytes).buffer,
    modelJson.weightsManifest.flatMap((group) => group.weights),
  );

  return function getNode(name): SourceNode {
    const definition = definitions.find((candidate) => candidate.name === name);
    const { op, input = [], attr = {} } = requireValue(definition, `node ${name}`);
    function readAttribute<T>(key: string, selectField: (value: AttributeValue) => T | undefined) {
      return requireValue(selectField(attr[key] ?? {}), `attribute ${key} on node ${name}`);
    }
    return {
      name,
      operator: op,
      inputCount: input.length,
      getInput: (index) => getNode(requireValue(input[index], `input ${index} on node ${name}`)),
      getConstant() {
        const tensor = requireValue(weights[name], `weights for node ${name}`);
        return { values: Array.from(tensor.dataSync()), shape: tensor.shape };
      },
      getFloatAttribute: (key) => readAttribute(key, (value) => value.f),
      getIntegersAttribute: (key) => readAttribute(key, (value) => value.list?.i).map(Number),
      getStringAttribute: (key) => atob(readAttribute(key, (value) => value.s)),
      getStringsAttribute: (key) => readAttribute(key, (value) => value.list?.s).map(atob),
    };
  };
}
