import { act, type ReactElement } from 'react';
import { create as createRenderer } from 'react-test-renderer';
import { onTestFinished } from 'vitest';

Object.assign(globalThis, {
  IS_REACT_ACT_ENVIRONMENT: true,
  IS_REACT_NATIVE_TEST_ENVIRONMENT: true,
});

/** Mounts `element` until the test ends, and resolves to its root instance. */
export async function renderElement(element: ReactElement) {
  const renderer = await act(async () => createRenderer(element));
  onTestFinished(() => act(async () => renderer.unmount()));
  return renderer.root;
}
