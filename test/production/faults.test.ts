import { MINUTE_MS } from '@everyroll/contract/limits';
import { expect, test } from 'vitest';

import { runFaults } from '../support/faults/fault-run';
import { findClusterSkipReason } from '../support/operations/postgres-cluster';

const OPTIONS = {
  seed: Number(process.env.FAULT_SEED ?? 1),
  phoneCount: 4,
  itemCount: 70,
  largeItemCount: 4,
  cycleCount: 1,
  recoveryTimeoutMs: 2 * MINUTE_MS,
};

test(
  'under faults nothing unconsented leaves, nothing acknowledged is lost, nothing deleted returns',
  { timeout: 6 * MINUTE_MS },
  async ({ skip }) => {
    const skipReason = findClusterSkipReason();
    if (skipReason) skip(skipReason);

    const report = await runFaults(OPTIONS);

    expect(report.violations).toEqual([]);
    expect(report.sentCount).toBe(OPTIONS.itemCount);
    expect(report.deletedCount).toBeGreaterThan(0);
  },
);
