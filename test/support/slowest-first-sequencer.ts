import { partition } from 'es-toolkit';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

const SLOW_FILE_PATTERN = /\/test\/(browser|production)\//;

/** Leaves the short files to the end, so that no core idles while the last long file finishes. */
export class SlowestFirstSequencer extends BaseSequencer {
  override async sort(files: TestSpecification[]) {
    const sortedFiles = await super.sort(files);
    return partition(sortedFiles, (file) => SLOW_FILE_PATTERN.test(file.moduleId)).flat();
  }
}
