export interface SubprocessRequest<Input> {
  id: number;
  input: Input;
}

export type SubprocessReply<Output> = { id: number } & ({ output: Output } | { error: unknown });

/**
 * The child's side of `createSubprocessClient`: answers each request with the result of
 * `handleRequest`. The process ends when its parent disconnects or dies.
 */
export function serveRequests<Input, Output>(handleRequest: (input: Input) => Promise<Output>) {
  const sendReply = (reply: SubprocessReply<Output>) => process.send?.(reply);
  process.on('message', ({ id, input }: SubprocessRequest<Input>) => {
    handleRequest(input).then(
      (output) => sendReply({ id, output }),
      (error: unknown) => sendReply({ id, error }),
    );
  });
  // process.exit() would wait for the native calls that are still running.
  const killSelf = () => process.kill(process.pid, 'SIGKILL');
  process.on('disconnect', killSelf).on('error', killSelf);
}
