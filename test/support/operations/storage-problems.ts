import type { CheckedBatch } from '@everyroll/backend/services/storage-check/storage-problem';

export async function listProblems(batches: AsyncIterable<CheckedBatch>) {
  const problems = [];
  for await (const batch of batches) problems.push(...batch.problems);
  return problems;
}
