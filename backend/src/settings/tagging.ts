import { z } from 'zod';

import { CLASSIFIER_FILE_NAME, hasClassifierFile } from '../integrations/tagging/classifier-file';

export const taggingSettings = {
  /** The directory of the optional scene classifier, which adds hashtags such as #beach. */
  SCENE_CLASSIFIER_DIR: z
    .string()
    .refine(hasClassifierFile, {
      error: ({ input }) =>
        `put an intact, readable ${CLASSIFIER_FILE_NAME} in ${String(input)}, or unset it.`,
    })
    .optional(),
};
