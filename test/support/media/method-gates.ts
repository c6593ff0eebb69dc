import { onTestFinished } from 'vitest';

import { waitUntil } from '../wait-until';

type AsyncMethod = (...parameters: never[]) => Promise<unknown>;

/** Replaces a method of one of the server's integrations until the end of the current test. */
export function replaceMethod<Target, Name extends keyof Target>(
  target: Target,
  name: Name,
  replacement: Target[Name],
) {
  const originalMethod = target[name];
  const restoreMethod = () => void (target[name] = originalMethod);
  target[name] = replacement;
  onTestFinished(restoreMethod);
  return restoreMethod;
}

/** Withholds the result of each call to a method until `releaseResults` or the end of the test. */
export function withholdResults<Name extends string>(
  target: Record<Name, AsyncMethod>,
  name: Name,
) {
  const originalMethod = target[name];
  const resolvers: (() => void)[] = [];
  let isReleased = false;
  replaceMethod(target, name, async (...parameters) => {
    const result = await originalMethod(...parameters);
    if (!isReleased) await new Promise<void>((resolve) => resolvers.push(resolve));
    return result;
  });

  function releaseResults() {
    isReleased = true;
    for (const resolve of resolvers) resolve();
  }
  onTestFinished(releaseResults);

  return {
    releaseResults,
    releaseResult: (callIndex: number) => resolvers[callIndex]?.(),
    waitForCalls: (callCount = 1) =>
      waitUntil(`${name} has ${callCount} calls`, () => resolvers.length >= callCount),
  };
}
