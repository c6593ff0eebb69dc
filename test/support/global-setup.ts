import path from 'node:path';

import type { TestProject } from 'vitest/node';

import { serveDevApp } from './browser/dev-app-server';
import { buildProduction, PROJECT_DIRECTORY } from './production-server';

/** Fewer files than this migrate their own databases sooner than a template is ready. */
const MIN_FILE_COUNT_FOR_TEMPLATE = 20;

const teardownSteps: (() => unknown)[] = [];

/** Makes what the selected test files share. */
export async function setup(project: TestProject) {
  const testPaths = project.vitest.state.getPaths();

  function hasTestsIn(directoryName: string): boolean {
    const directory = path.join(PROJECT_DIRECTORY, 'test', directoryName);
    return testPaths.some((testPath) => testPath.startsWith(directory));
  }

  async function startDevApp() {
    teardownSteps.push(await serveDevApp(project));
  }

  // First, so that a missing PostgreSQL server is reported before the builds.
  if (hasTestsIn('backend') && testPaths.length >= MIN_FILE_COUNT_FOR_TEMPLATE) {
    const { createTemplateDatabase } = await import('./template-database');
    teardownSteps.push(await createTemplateDatabase());
  }
  await Promise.all([
    hasTestsIn('browser') && startDevApp(),
    hasTestsIn('production') && buildProduction(),
  ]);
}

export async function teardown() {
  for (const runStep of teardownSteps) await runStep();
}
