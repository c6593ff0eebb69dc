export type InferenceReply<Output> = { output: Output } | { error: unknown };

/**
 * The child's side of `createInferenceProcess`: answers each message with the result of
 * `runInference`. The process exits when its parent disconnects or dies.
 */
export function serveInference<Input, Output>(runInference: (input: Input) => Promise<Output>) {
  const sendReply = (reply: InferenceReply<Output>) => process.connected && process.send?.(reply);
  process.on('message', (input) => {
    runInference(input as Input).then(
      (output) => sendReply({ output }),
      (error: unknown) => sendReply({ error }),
    );
  });
}
