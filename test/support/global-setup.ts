import path from 'node:path';

import type { TestProject } from 'vitest/node';

import { serveDevApp } from './browser/dev-app-server';
import { buildProduction, PROJECT_DIRECTORY } from './production-server';

/** Makes the builds that the selected test files need, concurrently. */
export async function setup(project: TestProject) {
  function hasTestsIn(directoryName: string): boolean {
    const directory = path.join(PROJECT_DIRECTORY, 'test', directoryName);
    return project.vitest.state.getPaths().some((testPath) => testPath.startsWith(directory));
  }

  const [stopDevApp] = await Promise.all([
    hasTestsIn('browser') ? serveDevApp(project) : undefined,
    hasTestsIn('production') ? buildProduction() : undefined,
  ]);
  return stopDevApp;
}
