import { connectDatabase } from './db/database';
import { createStorage } from './integrations/integrations';
import { createLogger } from './logger';
import { checkExpectedObjects } from './services/storage-check/expected-objects';
import type { CheckedBatch } from './services/storage-check/storage-problem';
import { checkStoredObjects } from './services/storage-check/stored-objects';
import { parseSettings } from './settings/settings';
import { runEntryPoint, StartupError } from './startup-error';

const HASHES_OPTION = '--hashes';

async function printProblems(batches: AsyncIterable<CheckedBatch>) {
  const totals = { objectCount: 0, problemCount: 0 };
  for await (const { objectCount, problems } of batches) {
    for (const { kind, key } of problems) console.log(`${kind}\t${key}`);
    totals.objectCount += objectCount;
    totals.problemCount += problems.length;
  }
  return totals;
}

await runEntryPoint(async () => {
  const options = process.argv.slice(2);
  if (options.some((option) => option !== HASHES_OPTION)) {
    throw new StartupError(`Usage: npm run check-storage [-- ${HASHES_OPTION}]`);
  }
  const settings = parseSettings(process.env);
  const database = await connectDatabase(settings, createLogger(settings));
  const { rowCount } = await database.execute(`select where to_regclass('media') is not null`);
  if (rowCount === 0) {
    throw new StartupError('This database has no Everyroll tables: correct DATABASE_URL.');
  }
  const context = { database, storage: createStorage(settings) };

  const verifiesHashes = options.includes(HASHES_OPTION);
  const expected = await printProblems(checkExpectedObjects(context, verifiesHashes));
  const stored = await printProblems(checkStoredObjects(context));
  await database.$client.end();
  console.error(
    `Missing or damaged: ${expected.problemCount} of ${expected.objectCount} required files. Orphaned: ${stored.problemCount} of ${stored.objectCount} stored files.`,
  );
  if (expected.problemCount + stored.problemCount > 0) process.exitCode = 2;
});
