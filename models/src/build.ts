// TODO(vision): build the model files.
export {};
