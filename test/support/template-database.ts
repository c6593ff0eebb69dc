import { createServerEnvironment } from './server-environment';
import { startTestServer } from './test-server';

/**
 * Migrates one database for the test servers to copy, which is several times faster than migrating
 * each. Resolves to a function that drops it.
 */
export async function createTemplateDatabase() {
  const environment = await createServerEnvironment();
  const server = await startTestServer({ environment });
  await server.stop();
  process.env.TEST_TEMPLATE_DATABASE = new URL(environment.variables.DATABASE_URL).pathname.slice(
    1,
  );
  return environment.remove;
}
